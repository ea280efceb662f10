import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  IDLE_IMPORT_STATUS,
  useImportStatus,
  useSetImportStatus,
} from "@/lib/photos/editing/import-status";
import { Banner } from "@/shared/ui/banner/Banner";

/** Names each image that the session's last import could not add, until it is dismissed. */
export const ImportFailures = ({ sessionId }: { sessionId: string }): ReactElement | null => {
  const { t } = useTranslation();
  const { failures } = useImportStatus(sessionId);
  const setImportStatus = useSetImportStatus();
  if (failures.length === 0) {
    return null;
  }

  const lines = failures.map(({ reason, fileName, imageNumber }) =>
    t(`photos.add.failures.${reason}`, {
      name: fileName ?? t("photos.add.unnamedImage", { number: imageNumber }),
    }),
  );
  return (
    <Banner
      icon={ImageOff}
      tone="error"
      title={t("photos.add.failureTitle", { count: failures.length })}
      message={lines.join("\n")}
      action={{
        label: t("common.dismiss"),
        onPress: () => setImportStatus(sessionId, IDLE_IMPORT_STATUS),
      }}
    />
  );
};

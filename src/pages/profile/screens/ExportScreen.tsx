import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getAuthErrorMessage } from "@/lib/auth/auth-error-message";
import { OfflineBanner } from "@/shared/components/offline-banner/OfflineBanner";
import { useIsOnline } from "@/shared/hooks/useIsOnline";
import { Button } from "@/shared/ui/button/Button";
import { EmptyState } from "@/shared/ui/empty-state/EmptyState";
import { FieldError } from "@/shared/ui/field-error/FieldError";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { SketchesIllustration } from "@/shared/ui/sketches-illustration/SketchesIllustration";
import { ExportDownloads } from "../components/export-downloads/ExportDownloads";
import { useExportMutation } from "../hooks/useExportMutation";

export const ExportScreen = (): ReactElement => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate: prepareExport, data: result, error, isPending } = useExportMutation();

  return (
    <Screen>
      <ScreenHeader title={t("profile.export.title")} />
      <ScreenScroll>
        <OfflineBanner message={t("profile.export.offlineMessage")} />
        {result ? (
          <ExportDownloads {...result} />
        ) : (
          <EmptyState
            illustration={<SketchesIllustration />}
            title={t("profile.export.heading")}
            message={t("profile.export.message")}
          />
        )}
      </ScreenScroll>
      <ScreenFooter>
        {error && <FieldError message={getAuthErrorMessage(error)} />}
        <Button
          label={result ? t("profile.export.restart") : t("profile.export.start")}
          variant={result ? "secondary" : "primary"}
          isLoading={isPending}
          isDisabled={!isOnline}
          onPress={prepareExport}
        />
      </ScreenFooter>
    </Screen>
  );
};

import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import Images from "lucide-react-native/icons/images";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { usePermission } from "@/lib/queries/usePermission";
import { Banner } from "@/shared/ui/banner/Banner";
import { LinkRow } from "@/shared/ui/link-row/LinkRow";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { Sheet } from "@/shared/ui/sheet/Sheet";

type PhotoSourceSheetProps = {
  maxCount: number;
  /** Called only with the camera permission granted. */
  onSelectCamera: () => void;
  onSelectLibrary: () => void;
  onClose: () => void;
};

export const PhotoSourceSheet = ({
  maxCount,
  onSelectCamera,
  onSelectLibrary,
  onClose,
}: PhotoSourceSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { status, requestPermission, openSettings } = usePermission("camera");
  const hasSelectedRef = useRef(false);
  const isCameraDenied = status === "denied" || status === "blocked";

  const selectSource = (onSelect: () => void): void => {
    if (!hasSelectedRef.current) {
      hasSelectedRef.current = true;
      onClose();
      onSelect();
    }
  };

  const selectCamera = async (): Promise<void> => {
    if ((await requestPermission()) === "granted") {
      selectSource(onSelectCamera);
    }
  };

  return (
    <Sheet title={t("photos.source.title")} onClose={onClose}>
      <ListGroup>
        {!isCameraDenied && (
          <LinkRow
            icon={Camera}
            label={t("photos.source.camera")}
            description={t("photos.source.cameraTip")}
            onPress={selectCamera}
          />
        )}
        <LinkRow
          icon={Images}
          label={t("photos.source.library")}
          description={t("photos.source.capacity", { count: maxCount })}
          onPress={() => selectSource(onSelectLibrary)}
        />
      </ListGroup>
      {isCameraDenied && (
        <Banner
          icon={CameraOff}
          title={t("photos.source.cameraOff")}
          message={t("photos.source.cameraOffMessage")}
          action={
            status === "blocked"
              ? { label: t("photos.source.openSettings"), onPress: openSettings }
              : { label: t("photos.source.allowCamera"), onPress: requestPermission }
          }
        />
      )}
    </Sheet>
  );
};

import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Piece } from "@/domain/portfolio/piece";
import { PhotoViewer } from "@/shared/components/photo-viewer/PhotoViewer";
import { ViewerToolbar } from "@/shared/components/viewer-toolbar/ViewerToolbar";
import { PieceCaption } from "../piece-caption/PieceCaption";

type PieceViewerProps = { pieces: Piece[]; initialIndex: number; onClose: () => void };

export const PieceViewer = ({ pieces, initialIndex, onClose }: PieceViewerProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <PhotoViewer
      photos={pieces}
      initialIndex={initialIndex}
      onClose={onClose}
      renderFooter={(piece) => (
        <ViewerToolbar
          photo={piece}
          editAction={{
            icon: Pencil,
            label: t("portfolio.details.open"),
            onPress: () => router.navigate(`/portfolio/pieces/${piece.id}`),
          }}
        >
          <PieceCaption piece={piece} />
        </ViewerToolbar>
      )}
    />
  );
};

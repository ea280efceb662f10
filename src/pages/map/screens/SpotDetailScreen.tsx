import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ExternalLink from "lucide-react-native/icons/external-link";
import MapIcon from "lucide-react-native/icons/map";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { deleteSpot } from "@/lib/database/repositories/spot-repository";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { useDestructiveAction } from "@/shared/hooks/useDestructiveAction";
import { useIsOnline } from "@/shared/hooks/useIsOnline";
import { useStartSession } from "@/shared/hooks/useStartSession";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { Button } from "@/shared/ui/button/Button";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { MenuSheet } from "@/shared/ui/menu-sheet/MenuSheet";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { showToast } from "@/shared/ui/toast-host/toast-store";
import { SpotSkeleton } from "../components/spot-skeleton/SpotSkeleton";
import { SpotTimeline } from "../components/spot-timeline/SpotTimeline";
import { type SpotHistory, useSpotHistoryQuery } from "../hooks/useSpotHistoryQuery";
import { openInMaps } from "../links/open-in-maps";

export const SpotDetailScreen = ({ spotId }: { spotId: string }): ReactElement => {
  const { t } = useTranslation();
  const historyQuery = useSpotHistoryQuery(spotId);
  const startSession = useStartSession();
  const confirmAction = useDestructiveAction();
  const deleteMutation = useLocalMutation(deleteSpot);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isOnline = useIsOnline();
  const history = historyQuery.data;
  const showOnMapItem = {
    label: t("spots.detail.showOnMap"),
    icon: MapIcon,
    onPress: (): void => router.dismissTo({ pathname: "/map", params: { spotId } }),
  };

  const confirmDeletion = ({ spot, visits }: SpotHistory): Promise<void> =>
    confirmAction({
      title: t("spots.deletion.title", { name: spot.name }),
      message: t("spots.deletion.message", { count: visits.length }),
      confirmLabel: t("spots.deletion.action"),
      onConfirm: () =>
        deleteMutation.mutate(spotId, {
          onSuccess: () => {
            navigateBack();
            showToast({ message: t("spots.deletion.done") });
          },
        }),
    });

  return (
    <Screen>
      <ScreenHeader title={t("spots.detail.title")}>
        {history && (
          <IconButton
            icon={Ellipsis}
            accessibilityLabel={t("common.more")}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </ScreenHeader>
      {/* A spot that was just deleted must not show as "not found" while the screen closes. */}
      {!deleteMutation.isSuccess && (
        <QueryContent
          query={historyQuery}
          skeleton={
            <ScreenScroll>
              <SpotSkeleton />
            </ScreenScroll>
          }
        >
          {(loadedHistory) => (
            <>
              <SpotTimeline {...loadedHistory} />
              <ScreenFooter>
                <Button
                  label={t("spots.startSession")}
                  icon={Play}
                  isIconFilled
                  onPress={() => startSession({ spotId })}
                />
              </ScreenFooter>
            </>
          )}
        </QueryContent>
      )}
      {isMenuOpen && history && (
        <MenuSheet
          title={history.spot.name}
          items={[
            {
              label: t("spots.detail.edit"),
              icon: Pencil,
              onPress: () => router.navigate(`/spots/${spotId}/edit`),
            },
            ...(isOnline ? [showOnMapItem] : []),
            {
              label: t("map.openInMaps"),
              icon: ExternalLink,
              onPress: () => openInMaps(history.spot),
            },
            {
              label: t("spots.deletion.action"),
              icon: Trash2,
              isDestructive: true,
              onPress: () => confirmDeletion(history),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
};

import { useTranslation } from "react-i18next";
import { AccessibilityInfo, type AccessibilityProps } from "react-native";

type MoveActionProps = Pick<AccessibilityProps, "accessibilityActions" | "onAccessibilityAction">;

/** Returns the props that let a screen reader move an item that others drag. */
export const useMoveActions = (
  index: number,
  itemCount: number,
  onMove: (toIndex: number) => void,
): MoveActionProps => {
  const { t } = useTranslation();
  const moves = [
    { name: "moveEarlier", label: t("photos.move.earlier"), toIndex: index - 1 },
    { name: "moveLater", label: t("photos.move.later"), toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < itemCount);

  return {
    accessibilityActions: moves.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) => {
      const move = moves.find(({ name }) => name === nativeEvent.actionName);
      if (move !== undefined) {
        onMove(move.toIndex);
        AccessibilityInfo.announceForAccessibility(
          t("photos.move.done", { number: move.toIndex + 1, total: itemCount }),
        );
      }
    },
  };
};

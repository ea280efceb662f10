import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from "expo-haptics";

const HAPTIC_EFFECTS = {
  /** Starring, picking a colour. */
  selection: () => selectionAsync(),
  /** Starting a session, lifting an item to drag it. */
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  /** Saving, a purchase, a new achievement. */
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const playHaptic = (effect: keyof typeof HAPTIC_EFFECTS): void => {
  void HAPTIC_EFFECTS[effect]();
};

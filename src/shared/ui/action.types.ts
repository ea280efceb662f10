export type LabeledAction = {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
};

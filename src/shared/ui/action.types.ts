export type LabelledAction = {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
};

import type { ReactElement } from "react";

export type ImageViewerProps = {
  imageUris: string[];
  /** Read once. */
  initialIndex: number;
  onIndexChange: (index: number) => void;
  onLongPress: () => void;
  onClose: () => void;
  /** Drawn over the image. The viewer is a modal, so it covers toasts and sheets. */
  header: ReactElement;
};

/** A compact control that shows `value` and opens the system's picker when pressed. */
export type DateTimePickerProps = {
  mode: "date" | "time";
  value: Date;
  onChange: (value: Date) => void;
  accessibilityLabel: string;
  /** Applies to the "date" mode only. */
  minimumDate?: Date;
};

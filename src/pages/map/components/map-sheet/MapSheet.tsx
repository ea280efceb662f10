import BottomSheet, { type BottomSheetProps } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { SheetBackground } from "@/shared/ui/sheet-background/SheetBackground";
import { SheetHandle } from "@/shared/ui/sheet-handle/SheetHandle";

/** A bottom sheet with no backdrop, so the map above it stays usable. */
export const MapSheet = (sheetProps: BottomSheetProps): ReactElement => (
  <BottomSheet
    // The default makes the whole sheet one element, which hides its controls from VoiceOver.
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    backgroundComponent={SheetBackground}
    handleComponent={SheetHandle}
    {...sheetProps}
  />
);

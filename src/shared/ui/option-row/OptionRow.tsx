import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, useState } from "react";
import { LinkRow } from "@/shared/ui/link-row/LinkRow";
import { OptionSheet, type OptionSheetProps } from "@/shared/ui/option-sheet/OptionSheet";

type OptionRowProps<Value> = Omit<OptionSheetProps<Value>, "onClose"> & { icon: LucideIcon };

/** A row that shows the selected option and opens an OptionSheet to change it. */
export const OptionRow = <Value extends string | null>({
  icon,
  ...sheetProps
}: OptionRowProps<Value>): ReactElement => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = sheetProps.options.find(
    (option) => option.value === sheetProps.selectedValue,
  );

  return (
    <>
      <LinkRow
        icon={icon}
        label={sheetProps.title}
        value={selectedOption?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

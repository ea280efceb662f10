import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { Icon } from "@/shared/ui/icon/Icon";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { ListRow, type ListRowProps } from "@/shared/ui/list-row/ListRow";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { Touchable } from "@/shared/ui/touchable/Touchable";

type SheetOption<Value> = Pick<ListRowProps, "label" | "description" | "icon"> & {
  value: Value;
};

export type OptionSheetProps<Value> = {
  title: string;
  options: SheetOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

/** A sheet for one choice of several. It closes when an option is pressed. */
export const OptionSheet = <Value extends string | number | null>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement => (
  <Sheet title={title} onClose={onClose}>
    <ListGroup>
      {options.map(({ value, ...rowProps }) => (
        <Touchable
          key={String(value)}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => {
            onClose();
            onSelect(value);
          }}
        >
          <ListRow {...rowProps}>
            {value === selectedValue && <Icon icon={Check} color="accent" />}
          </ListRow>
        </Touchable>
      ))}
    </ListGroup>
  </Sheet>
);

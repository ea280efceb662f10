import type { ReactElement } from "react";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { ListRow, type ListRowProps } from "@/shared/ui/list-row/ListRow";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { Touchable } from "@/shared/ui/touchable/Touchable";

type MenuItem = Omit<ListRowProps, "children"> & { onPress: () => void };

type MenuSheetProps = { title: string; items: MenuItem[]; onClose: () => void };

/** A sheet of actions. It closes before the pressed action runs. */
export const MenuSheet = ({ title, items, onClose }: MenuSheetProps): ReactElement => (
  <Sheet title={title} onClose={onClose}>
    <ListGroup>
      {items.map(({ onPress, ...rowProps }) => (
        <Touchable
          key={rowProps.label}
          onPress={() => {
            onClose();
            onPress();
          }}
        >
          <ListRow {...rowProps} />
        </Touchable>
      ))}
    </ListGroup>
  </Sheet>
);

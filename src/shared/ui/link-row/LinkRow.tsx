import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { Icon } from "@/shared/ui/icon/Icon";
import { ListRow, type ListRowProps } from "@/shared/ui/list-row/ListRow";
import { Touchable } from "@/shared/ui/touchable/Touchable";

type LinkRowProps = Omit<ListRowProps, "children"> & { onPress: () => void };

export const LinkRow = ({ onPress, ...rowProps }: LinkRowProps): ReactElement => (
  <Touchable onPress={() => onPress()}>
    <ListRow {...rowProps}>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </ListRow>
  </Touchable>
);

import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/shared/ui/card/Card";
import { Divider } from "@/shared/ui/divider/Divider";
import { SPACING } from "@/theme/layout.constant";

/** A card of rows with a divider between each pair. */
export const ListGroup = ({ children }: { children: ReactNode }): ReactElement => (
  <Card style={styles.card}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: SPACING.md, gap: 0 },
});

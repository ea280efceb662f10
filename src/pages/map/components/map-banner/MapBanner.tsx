import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "@/shared/ui/banner/Banner";
import { Card } from "@/shared/ui/card/Card";

/** A Banner with a border, since its own colour is close to that of the land. */
export const MapBanner = (bannerProps: ComponentProps<typeof Banner>): ReactElement => (
  <Card style={styles.frame}>
    <Banner {...bannerProps} />
  </Card>
);

const styles = StyleSheet.create({ frame: { padding: 0 } });

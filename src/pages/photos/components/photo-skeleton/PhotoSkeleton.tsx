import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { CONTENT_COLUMN } from "@/theme/layout.constant";

export const PhotoSkeleton = (): ReactElement => (
  <>
    <View style={styles.photo}>
      <Skeleton aspectRatio={4 / 3} />
    </View>
    <ScreenFooter>
      <Skeleton height={52} />
    </ScreenFooter>
  </>
);

const styles = StyleSheet.create({
  photo: { ...CONTENT_COLUMN, flex: 1, justifyContent: "center" },
});

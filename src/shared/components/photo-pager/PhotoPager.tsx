import clamp from "lodash/clamp";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  FlatList,
  type ListRenderItem,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from "react-native";
import type { LocalPhoto } from "@/domain/records/photo";
import { PhotoImage } from "@/shared/components/photo-image/PhotoImage";
import { SPACING } from "@/theme/layout.constant";

type PhotoPagerProps = {
  photos: LocalPhoto[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
  /** Called for a tap and for a long press. */
  onPress: () => void;
};

/** Fills its parent, which must be as wide as the window, with one uncropped photo per page. */
export const PhotoPager = ({
  photos,
  initialIndex,
  onIndexChange,
  onPress,
}: PhotoPagerProps): ReactElement => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [initialScrollIndex] = useState(initialIndex);

  // Touchable would dim the photo at the start of every swipe.
  const renderPage: ListRenderItem<LocalPhoto> = ({ item, index }) => (
    <Pressable
      role="button"
      aria-label={t("photos.viewer.enlarge", { number: index + 1, total: photos.length })}
      onPress={onPress}
      onLongPress={onPress}
      style={[styles.page, { width, height }]}
    >
      <PhotoImage photo={item} size="full" contentFit="contain" style={styles.image} />
    </Pressable>
  );

  return (
    <FlatList
      testID="photo-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={photos}
      renderItem={renderPage}
      getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
      initialScrollIndex={initialScrollIndex}
      // Each rendered page downloads and decodes a full-size file.
      initialNumToRender={1}
      windowSize={2}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) =>
        onIndexChange(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, photos.length - 1))
      }
    />
  );
};

const styles = StyleSheet.create({
  page: { paddingHorizontal: SPACING.md },
  image: { flex: 1 },
});

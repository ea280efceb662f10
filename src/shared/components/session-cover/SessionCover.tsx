import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { StyleSheet, View } from "react-native";
import type { LocalPhoto } from "@/domain/records/photo";
import type { Session } from "@/domain/records/session";
import { MediumMark } from "@/shared/components/medium-mark/MediumMark";
import { PaletteStrip } from "@/shared/components/palette-strip/PaletteStrip";
import { PhotoImage } from "@/shared/components/photo-image/PhotoImage";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { RADIUS } from "@/theme/layout.constant";
import { getSurfaceStyle } from "@/theme/surface-style";

type SessionCoverProps = {
  session: Pick<Session, "palette" | "medium">;
  coverPhoto: LocalPhoto | null | undefined;
  /** Must give the cover its dimensions. */
  style: StyleProp<ViewStyle>;
};

/** The session's photo, else its palette as stripes, else its medium's brush mark. */
export const SessionCover = ({ session, coverPhoto, style }: SessionCoverProps): ReactElement => {
  const styles = useStyles(createStyles);

  if (coverPhoto) {
    return <PhotoImage photo={coverPhoto} size="thumbnail" style={style} />;
  }
  if (session.palette.length > 0) {
    return <PaletteStrip palette={session.palette} style={[styles.stripes, style]} />;
  }
  return (
    <View aria-hidden style={[styles.markFrame, style]}>
      <View style={styles.mark}>
        <MediumMark medium={session.medium} />
      </View>
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    stripes: { gap: 0, overflow: "hidden", borderRadius: RADIUS.image },
    markFrame: { ...getSurfaceStyle(colors), borderRadius: RADIUS.image },
    mark: { position: "absolute", inset: "10%" },
  });

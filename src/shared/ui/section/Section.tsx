import type { ComponentProps, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SectionHeader } from "@/shared/ui/section-header/SectionHeader";
import { SPACING } from "@/theme/layout.constant";

type SectionProps = ComponentProps<typeof SectionHeader> & { children: ReactNode };

export const Section = ({ children, ...headerProps }: SectionProps): ReactElement => (
  <View style={styles.section}>
    <SectionHeader {...headerProps} />
    {children}
  </View>
);

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });

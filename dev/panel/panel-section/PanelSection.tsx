import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Section } from "@/shared/ui/section/Section";

type PanelSectionProps = { title: string; children: ReactNode };

export const PanelSection = ({ title, children }: PanelSectionProps): ReactElement => (
  <Section title={title}>
    <View style={styles.rows}>{children}</View>
  </Section>
);

const styles = StyleSheet.create({ rows: { gap: 2 } });

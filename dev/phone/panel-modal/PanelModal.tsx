import { type Choice, ChoiceRow } from "@dev/panel/choice-row/ChoiceRow";
import { DeveloperPanel } from "@dev/panel/developer-panel/DeveloperPanel";
import { PanelSection } from "@dev/panel/panel-section/PanelSection";
import { overrideStore, standIns } from "@dev/phone/phone-services";
import { registerDevMenuItems } from "expo-dev-client";
import { type ReactElement, useEffect, useState } from "react";
import { Modal, ScrollView, StyleSheet } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Button } from "@/shared/ui/button/Button";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";

const SOURCE_CHOICES: Choice<boolean>[] = [
  { value: false, label: "This phone" },
  { value: true, label: "Simulated" },
];

export const PanelModal = (): ReactElement => {
  const styles = useStyles(createStyles);
  const overrides = useStore(overrideStore);
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);

  useEffect(() => {
    void registerDevMenuItems([
      { name: "Developer panel", callback: () => setIsOpen(true), shouldCollapse: true },
    ]);
  }, []);

  return (
    <Modal visible={isOpen} animationType="slide" onRequestClose={closePanel}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.screen}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <PanelSection title="Sources">
              <ChoiceRow
                label="Position"
                choices={SOURCE_CHOICES}
                value={overrides.isLocationSimulated}
                onChange={(isLocationSimulated) => overrideStore.setState({ isLocationSimulated })}
              />
              <ChoiceRow
                label="Permissions"
                choices={SOURCE_CHOICES}
                value={overrides.isPermissionSimulated}
                onChange={(isPermissionSimulated) =>
                  overrideStore.setState({ isPermissionSimulated })
                }
              />
            </PanelSection>
            <DeveloperPanel standIns={standIns} />
          </ScrollView>
          <Button label="Done" onPress={closePanel} style={styles.doneButton} />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { gap: SPACING.lg, padding: SCREEN_GUTTER },
    doneButton: { margin: SCREEN_GUTTER },
  });

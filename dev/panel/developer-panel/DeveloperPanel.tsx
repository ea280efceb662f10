import { BillingControls } from "@dev/panel/billing-controls/BillingControls";
import { type Choice, ChoiceRow } from "@dev/panel/choice-row/ChoiceRow";
import { LocationControls } from "@dev/panel/location-controls/LocationControls";
import { PanelSection } from "@dev/panel/panel-section/PanelSection";
import { PermissionControls } from "@dev/panel/permission-controls/PermissionControls";
import type { StandIns } from "@dev/stand-ins";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { SPACING } from "@/theme/layout.constant";

const NETWORK_CHOICES: Choice<boolean>[] = [
  { value: true, label: "Online" },
  { value: false, label: "Offline" },
];

export const DeveloperPanel = ({ standIns }: { standIns: StandIns }): ReactElement => {
  const { connectivity, location, permissions, billing } = standIns;
  const { isOnline } = useStore(connectivity.store);

  return (
    <View style={styles.panel}>
      <PanelSection title="Connectivity">
        <ChoiceRow
          label="Network"
          choices={NETWORK_CHOICES}
          value={isOnline}
          onChange={(value) => connectivity.setOnline(value)}
        />
      </PanelSection>
      <PanelSection title="Position">
        <LocationControls location={location} />
      </PanelSection>
      <PanelSection title="Permissions">
        <PermissionControls permissions={permissions} />
      </PanelSection>
      <PanelSection title="Billing">
        <BillingControls billing={billing} />
      </PanelSection>
    </View>
  );
};

const styles = StyleSheet.create({ panel: { gap: SPACING.lg } });

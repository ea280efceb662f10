import type { LucideIcon } from "lucide-react-native";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import Target from "lucide-react-native/icons/target";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GOAL_TYPES, type GoalType } from "@/domain/records/goal";
import { RadioCard } from "@/shared/ui/radio-card/RadioCard";
import { Section } from "@/shared/ui/section/Section";
import { SPACING } from "@/theme/layout.constant";
import type { GoalFormControl } from "../../form/goal-schema";

const TYPE_ICONS: Record<GoalType, LucideIcon> = {
  sessionsPerWeek: CalendarCheck,
  minutesPerWeek: Clock,
  newSpotsPerMonth: MapPin,
  challengesPerMonth: Target,
};

export const GoalTypeField = ({ control }: { control: GoalFormControl }): ReactElement => {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "type" });
  return (
    <Section title={t("goals.editor.type")}>
      <View role="radiogroup" style={styles.options}>
        {GOAL_TYPES.map((type) => (
          <RadioCard
            key={type}
            icon={TYPE_ICONS[type]}
            label={t(`goals.editor.types.${type}.label`)}
            description={t(`goals.editor.types.${type}.description`)}
            isSelected={type === field.value}
            onPress={() => field.onChange(type)}
          />
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({ options: { gap: SPACING.sm } });

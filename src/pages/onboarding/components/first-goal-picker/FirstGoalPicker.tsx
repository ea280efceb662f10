import Brush from "lucide-react-native/icons/brush";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import Target from "lucide-react-native/icons/target";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RadioCard } from "@/shared/ui/radio-card/RadioCard";
import { SPACING } from "@/theme/layout.constant";
import { FIRST_GOAL_OPTIONS, type FirstGoalOption } from "../../form/onboarding-schema";

const OPTION_ICONS = {
  sessions: CalendarCheck,
  hours: Clock,
  spots: MapPin,
  challenges: Target,
  none: Brush,
};

type FirstGoalPickerProps = {
  selectedOption: FirstGoalOption;
  onChange: (option: FirstGoalOption) => void;
};

export const FirstGoalPicker = ({
  selectedOption,
  onChange,
}: FirstGoalPickerProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.list}>
      {FIRST_GOAL_OPTIONS.map((option) => (
        <RadioCard
          key={option}
          icon={OPTION_ICONS[option]}
          label={t(`onboarding.goal.options.${option}.label`)}
          description={t(`onboarding.goal.options.${option}.description`)}
          isSelected={option === selectedOption}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });

import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAuthState } from "@/lib/auth/AuthStateProvider";
import { usePermission } from "@/lib/queries/usePermission";
import { MediaPicker } from "@/shared/components/media-picker/MediaPicker";
import { useAndroidBack } from "@/shared/hooks/useAndroidBack";
import { Button } from "@/shared/ui/button/Button";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Text } from "@/shared/ui/text/Text";
import { FirstGoalPicker } from "../components/first-goal-picker/FirstGoalPicker";
import { LocationBenefits } from "../components/location-benefits/LocationBenefits";
import { StepIndicator } from "../components/step-indicator/StepIndicator";
import { type OnboardingValues, onboardingSchema } from "../form/onboarding-schema";
import { useCompleteOnboardingMutation } from "../hooks/useCompleteOnboardingMutation";

const STEPS = ["name", "media", "goal", "location"] as const;

export const OnboardingScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { signOut } = useAuthState();
  const locationPermission = usePermission("location");
  const onboardingMutation = useCompleteOnboardingMutation();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? "location";

  const { control, handleSubmit } = useForm<OnboardingValues>({
    resolver: zodResolver(onboardingSchema),
    defaultValues: { displayName: "", media: [], firstGoal: "none" },
  });
  const { field: mediaField } = useController({ control, name: "media" });
  const { field: goalField } = useController({ control, name: "firstGoal" });

  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);
  const showNextStep = handleSubmit(() => setStepIndex(stepIndex + 1));
  const completeOnboarding = handleSubmit((values) => onboardingMutation.mutate(values));
  useAndroidBack(showPreviousStep, stepIndex > 0);

  return (
    <Screen>
      <ScreenHeader
        title={t("onboarding.stepCounter", { stepNumber: stepIndex + 1, stepCount: STEPS.length })}
        onExit={stepIndex > 0 ? showPreviousStep : signOut}
      />
      <ScreenScroll key={step}>
        <StepIndicator stepIndex={stepIndex} stepCount={STEPS.length} />
        <Text role="heading" variant="title">
          {t(`onboarding.${step}.title`)}
        </Text>
        <Text color="textSecondary">{t(`onboarding.${step}.message`)}</Text>
        {step === "name" && (
          <FormTextField
            control={control}
            name="displayName"
            label={t("onboarding.name.label")}
            autoFocus
            autoCapitalize="words"
            autoComplete="given-name"
            enterKeyHint="next"
            onSubmitEditing={() => showNextStep()}
          />
        )}
        {step === "media" && (
          <MediaPicker selectedMedia={mediaField.value} onChange={mediaField.onChange} />
        )}
        {step === "goal" && (
          <FirstGoalPicker selectedOption={goalField.value} onChange={goalField.onChange} />
        )}
        {step === "location" && <LocationBenefits />}
      </ScreenScroll>
      {step === "location" ? (
        <ScreenFooter>
          <Button
            label={t("onboarding.location.allow")}
            isLoading={onboardingMutation.isPending}
            onPress={() => locationPermission.requestPermission().finally(completeOnboarding)}
          />
          <LinkButton
            label={t("onboarding.location.skip")}
            isDisabled={onboardingMutation.isPending}
            onPress={completeOnboarding}
          />
        </ScreenFooter>
      ) : (
        <ScreenFooter>
          <Button label={t("common.continue")} onPress={showNextStep} />
        </ScreenFooter>
      )}
    </Screen>
  );
};

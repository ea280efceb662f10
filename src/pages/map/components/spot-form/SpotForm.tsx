import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type Coordinates, SPOT_TYPES } from "@/domain/records/spot";
import type { SpotSummary } from "@/domain/spots/spot-summary";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { usePosition } from "@/lib/location/usePosition";
import type { MapCamera } from "@/lib/services/map-view.types";
import { SPOT_TYPE_ICONS } from "@/shared/components/spot-thumbnail/spot-type-icons.constant";
import { useDiscardGuard } from "@/shared/hooks/useDiscardGuard";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { Button } from "@/shared/ui/button/Button";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Text } from "@/shared/ui/text/Text";
import { buildCamera, getDefaultCamera, STREET_ZOOM } from "../../camera/camera";
import { type SpotFields, type SpotFormValues, spotSchema } from "../../form/spot-schema";
import { PinPicker } from "../pin-picker/PinPicker";
import { PositionField } from "../position-field/PositionField";

type SpotFormProps = {
  title: string;
  defaultValues: SpotFormValues;
  /** The position until the user moves the pin, and the words that describe it. */
  defaultPosition: { coordinates: Coordinates | null; description: string };
  /** When set, the form opens on the pin picker at this camera. */
  initialPinCamera?: MapCamera;
  otherSpots: SpotSummary[];
  /** Resolves to whether the form is finished and should close. */
  onSubmit: (fields: SpotFields) => Promise<boolean>;
};

export const SpotForm = ({
  title,
  defaultValues,
  defaultPosition,
  initialPinCamera,
  otherSpots,
  onSubmit,
}: SpotFormProps): ReactElement => {
  const { t } = useTranslation();
  const { position } = usePosition();
  const [pinCamera, setPinCamera] = useState(initialPinCamera);
  const [pinnedCoordinates, setPinnedCoordinates] = useState<Coordinates | null>(null);
  const coordinates = pinnedCoordinates ?? defaultPosition.coordinates;

  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitted, isSubmitting },
  } = useForm<SpotFormValues>({ resolver: zodResolver(spotSchema), defaultValues });
  const { field: typeField } = useController({ control, name: "type" });
  const { releaseGuard } = useDiscardGuard(isDirty || pinnedCoordinates !== null);

  const submitForm = handleSubmit(async (values) => {
    if (
      coordinates &&
      (await onSubmit({ ...values, lat: coordinates.lat, lng: coordinates.lng }))
    ) {
      playHaptic("success");
      releaseGuard();
      navigateBack();
    }
  });

  const openPinPicker = (): void =>
    setPinCamera(
      coordinates ? buildCamera(coordinates, STREET_ZOOM) : getDefaultCamera(position, otherSpots),
    );

  if (pinCamera) {
    const isFirstStep = initialPinCamera !== undefined && pinnedCoordinates === null;
    return (
      <PinPicker
        initialCamera={pinCamera}
        spotType={typeField.value}
        otherSpots={otherSpots}
        onConfirm={(nextCoordinates) => {
          setPinnedCoordinates(nextCoordinates);
          setPinCamera(undefined);
        }}
        onCancel={isFirstStep ? navigateBack : () => setPinCamera(undefined)}
      />
    );
  }
  return (
    <>
      <ScreenHeader title={title} exitType="close" />
      <ScreenScroll>
        <FormTextField
          control={control}
          name="name"
          label={t("spots.editor.name")}
          placeholder={t("spots.editor.namePlaceholder")}
          enterKeyHint="done"
        />
        <PositionField
          coordinates={coordinates}
          spotType={typeField.value}
          description={
            pinnedCoordinates ? t("spots.editor.pinnedPosition") : defaultPosition.description
          }
          errorMessage={
            isSubmitted && !coordinates ? t("spots.editor.positionRequired") : undefined
          }
          onPress={openPinPicker}
        />
        <View role="radiogroup" aria-label={t("spots.editor.type")}>
          <Text variant="captionLabel">{t("spots.editor.type")}</Text>
          <ChipGroup>
            {SPOT_TYPES.map((spotType) => (
              <Chip
                key={spotType}
                role="radio"
                icon={SPOT_TYPE_ICONS[spotType]}
                label={t(`spots.types.${spotType}`)}
                isSelected={spotType === typeField.value}
                onPress={() => typeField.onChange(spotType)}
              />
            ))}
          </ChipGroup>
        </View>
        <FormTextField
          control={control}
          name="notes"
          label={t("spots.editor.notes")}
          placeholder={t("spots.editor.notesPlaceholder")}
          multiline
        />
      </ScreenScroll>
      <ScreenFooter>
        <Button label={t("spots.editor.save")} isLoading={isSubmitting} onPress={submitForm} />
      </ScreenFooter>
    </>
  );
};

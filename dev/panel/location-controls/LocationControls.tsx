import {
  CENTRAL_LISBON,
  type FakeLocation,
  GPS_ACCURACY_METERS,
  type LocationOutcome,
} from "@dev/FakeLocation";
import { type Choice, ChoiceRow } from "@dev/panel/choice-row/ChoiceRow";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import type { Coordinates } from "@/domain/records/spot";
import { TextField } from "@/shared/ui/text-field/TextField";

const formatCoordinates = ({ lat, lng }: Coordinates): string => `${lat}, ${lng}`;

const parseCoordinates = (text: string): Coordinates | null => {
  const [lat = Number.NaN, lng = Number.NaN] = text.split(",").map(Number.parseFloat);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
};

const CITY_CHOICES: Choice<string>[] = [
  { value: formatCoordinates(CENTRAL_LISBON), label: "Lisbon" },
  { value: "51.5055, -0.1276", label: "London" },
  { value: "48.8566, 2.3422", label: "Paris" },
  { value: "40.7712, -73.9742", label: "New York" },
];

const ACCURACY_CHOICES: Choice<number | null>[] = [
  { value: GPS_ACCURACY_METERS, label: "Precise" },
  { value: 3000, label: "Approximate" },
];

const OUTCOME_CHOICES: Choice<LocationOutcome>[] = [
  { value: "success", label: "Succeeds" },
  { value: "failure", label: "Fails" },
  { value: "pending", label: "Never settles" },
];

export const LocationControls = ({ location }: { location: FakeLocation }): ReactElement => {
  const { position, outcome } = useStore(location.store);
  const [coordinatesText, setCoordinatesText] = useState(formatCoordinates(position));

  const changeCoordinates = (text: string): void => {
    setCoordinatesText(text);
    const coordinates = parseCoordinates(text);
    if (coordinates) {
      location.setPosition(coordinates, position.accuracyMeters);
    }
  };

  return (
    <>
      <TextField
        label="Latitude, longitude"
        isLabelHidden
        keyboardType="numbers-and-punctuation"
        value={coordinatesText}
        onChangeText={changeCoordinates}
        errorMessage={parseCoordinates(coordinatesText) ? undefined : "Enter latitude, longitude"}
      />
      <ChoiceRow
        label="City"
        choices={CITY_CHOICES}
        value={formatCoordinates(position)}
        onChange={changeCoordinates}
      />
      <ChoiceRow
        label="Accuracy"
        choices={ACCURACY_CHOICES}
        value={position.accuracyMeters}
        onChange={(accuracyMeters) => location.setPosition(position, accuracyMeters)}
      />
      <ChoiceRow
        label="Request"
        choices={OUTCOME_CHOICES}
        value={outcome}
        onChange={(value) => location.setOutcome(value)}
      />
    </>
  );
};

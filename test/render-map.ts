import { CENTRAL_LISBON, type LocationOutcome } from "@dev/FakeLocation";
import { act } from "@testing-library/react-native";
import type { Coordinates } from "@/domain/records/spot";
import type { PermissionStatus } from "@/lib/services/permission.types";
import { FakePlacesApi } from "./fakes/FakePlacesApi";
import { flushUpdates, launchApp } from "./render-app";
import {
  createSignedInDevice,
  type DeviceOptions,
  type SignedInDevice,
  type TestDevice,
} from "./test-device";

type MapOptions = DeviceOptions & {
  permission?: PermissionStatus;
  locationOutcome?: LocationOutcome;
  accuracyMeters?: number;
  server?: Partial<FakePlacesApi>;
};

/** Launches the app at `url` in central Lisbon, among the nearby fixtures. */
export const renderMapApp = async (
  url: string,
  {
    permission = "granted",
    locationOutcome = "success",
    accuracyMeters,
    server,
    ...options
  }: MapOptions = {},
): Promise<SignedInDevice & { placesApi: FakePlacesApi }> => {
  const device = await createSignedInDevice(options);
  const placesApi = Object.assign(new FakePlacesApi(device), server);
  device.services.permissions.setStatus("location", permission);
  device.services.location.setOutcome(locationOutcome);
  device.services.location.setPosition(CENTRAL_LISBON, accuracyMeters);
  await launchApp(device, url);
  await flushUpdates();
  return { ...device, placesApi };
};

export const panMap = async (
  { services }: TestDevice,
  center: Coordinates,
  zoom = 14,
): Promise<void> => {
  act(() => services.map.panTo({ center, zoom }));
  await flushUpdates();
};

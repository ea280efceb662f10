import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync } from "expo-location";
import type { LocationService } from "@/lib/services/location.types";

// At walking speed, a cached position within both limits is less than 100 m from the true one.
const MAX_CACHED_POSITION_AGE_MS = 30_000;
const MAX_CACHED_POSITION_ERROR_METERS = 50;

export const location: LocationService = {
  getCurrentPosition: async () => {
    const cachedPosition = await getLastKnownPositionAsync({
      maxAge: MAX_CACHED_POSITION_AGE_MS,
      requiredAccuracy: MAX_CACHED_POSITION_ERROR_METERS,
    });
    const { coords } =
      cachedPosition ??
      (await getCurrentPositionAsync({
        accuracy: Accuracy.High,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
  },
};

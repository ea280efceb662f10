import "expo-sqlite/localStorage/install";
import { DEV_API_URL, resolveApiUrl } from "@dev/api-url";
import { combineConnectivity } from "@dev/combine-connectivity";
import { createStandIns, persistState } from "@dev/stand-ins";
import { focusManager } from "@tanstack/react-query";
import Constants from "expo-constants";
import { createStore } from "zustand/vanilla";
import { createDeviceServices } from "@/device/device-services";
import type { LocationService } from "@/lib/services/location.types";
import type { PermissionService } from "@/lib/services/permission.types";
import type { Services } from "@/lib/services/services.types";

const deviceServices = createDeviceServices(
  resolveApiUrl(DEV_API_URL, Constants.expoConfig?.hostUri),
);

export const standIns = createStandIns(persistState);

export const overrideStore = createStore(() => ({
  isLocationSimulated: false,
  isPermissionSimulated: false,
}));
persistState("standIns.overrides", overrideStore);
// Makes the app reread each permission from the new source.
overrideStore.subscribe(() => focusManager.onFocus());

const selectLocation = (): LocationService =>
  overrideStore.getState().isLocationSimulated ? standIns.location : deviceServices.location;

const selectPermissions = (): PermissionService =>
  overrideStore.getState().isPermissionSimulated
    ? standIns.permissions
    : deviceServices.permissions;

export const phoneServices: Services = {
  ...deviceServices,
  fetch: standIns.connectivity.wrapFetch(deviceServices.fetch),
  connectivity: combineConnectivity([deviceServices.connectivity, standIns.connectivity]),
  billing: standIns.billing,
  location: { getCurrentPosition: () => selectLocation().getCurrentPosition() },
  permissions: {
    getStatus: (name) => selectPermissions().getStatus(name),
    requestPermission: (name) => selectPermissions().requestPermission(name),
    openSettings: deviceServices.permissions.openSettings,
  },
};

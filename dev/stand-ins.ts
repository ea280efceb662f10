import { focusManager } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";
import { FakeBilling } from "./FakeBilling";
import { FakeConnectivity } from "./FakeConnectivity";
import { FakeLocation } from "./FakeLocation";
import { FakePermissions } from "./FakePermissions";

export type StandIns = {
  connectivity: FakeConnectivity;
  location: FakeLocation;
  permissions: FakePermissions;
  billing: FakeBilling;
};

export const restoreState = <State>(key: string, store: StoreApi<State>): void => {
  const stateJson = localStorage.getItem(key);
  if (stateJson !== null) {
    store.setState(JSON.parse(stateJson));
  }
};

export const persistState = <State>(key: string, store: StoreApi<State>): void => {
  restoreState(key, store);
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
};

/** `persist` keeps the state of each stand-in across reloads. */
export const createStandIns = (persist: typeof persistState): StandIns => {
  const connectivity = new FakeConnectivity();
  const location = new FakeLocation();
  const permissions = new FakePermissions("granted");
  const billing = new FakeBilling();

  persist("standIns.connectivity", connectivity.store);
  persist("standIns.location", location.store);
  persist("standIns.permissions", permissions.store);
  persist("standIns.billing", billing.store);

  // The app rereads a permission when the user returns from system settings.
  permissions.store.subscribe(() => focusManager.onFocus());

  return { connectivity, location, permissions, billing };
};

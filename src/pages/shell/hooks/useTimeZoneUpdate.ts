import { useQuery } from "@tanstack/react-query";
import { useAccount } from "@/lib/account/AccountContext";
import type { Account } from "@/lib/account/account";
import { findProfile, updateProfile } from "@/lib/database/repositories/profile-repository";
import { getDeviceTimeZone } from "@/lib/i18n/device-locale";

const updateTimeZone = async ({ store, syncEngine }: Account): Promise<null> => {
  const timezone = getDeviceTimeZone();
  if ((await store.read(findProfile))?.timezone === timezone) {
    return null;
  }
  // The latest profile wins as a whole, so an outdated copy must not be written without a pull.
  await syncEngine.syncNow();
  const { isOnline, error } = syncEngine.state.getState();
  if (isOnline && error === null) {
    await store.write((db) => updateProfile(db, { timezone }));
  }
  return null;
};

/** Makes the profile's time zone follow the device, at launch, on foreground and on reconnect. */
export const useTimeZoneUpdate = (): void => {
  const account = useAccount();
  useQuery({
    queryKey: ["timeZoneUpdate"],
    queryFn: () => updateTimeZone(account),
    notifyOnChangeProps: [],
  });
};

import type { LocalStore } from "@/lib/database/local-store";
import {
  type DeviceValue,
  readDeviceValue,
  writeDeviceValue,
} from "@/lib/database/repositories/device-value-repository";
import type { ImagePickerService, PickedImage } from "@/lib/services/image.types";
import type { PhotoSelection } from "./import-photos";

/** Set while a system picker is open, during which Android may kill the app. */
const PICKER_SESSION_ID: DeviceValue<string | null> = {
  key: "pickerSessionId",
  defaultValue: null,
};

const writePickerSessionId = (store: LocalStore, sessionId: string | null): Promise<void> =>
  store.write((db) => writeDeviceValue(db, PICKER_SESSION_ID, sessionId), "background");

/** Runs `openPicker` so that `takeInterruptedSelection` finds its session after a kill. */
export const requestSelection = async (
  store: LocalStore,
  sessionId: string,
  openPicker: () => Promise<PickedImage[]>,
): Promise<PhotoSelection> => {
  await writePickerSessionId(store, sessionId);
  try {
    return { sessionId, pickedImages: await openPicker() };
  } finally {
    await writePickerSessionId(store, null);
  }
};

/** Returns, once, the result of a picker that this account had open when the app was killed. */
export const takeInterruptedSelection = async (
  store: LocalStore,
  imagePicker: ImagePickerService,
): Promise<PhotoSelection | null> => {
  const sessionId = await store.read((db) => readDeviceValue(db, PICKER_SESSION_ID));
  return sessionId === null
    ? null
    : requestSelection(store, sessionId, imagePicker.takePendingResult);
};

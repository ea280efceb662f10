import { act, fireEvent, screen } from "@testing-library/react-native";
import { generateNKeysBetween } from "fractional-indexing";
import {
  type PanGesture,
  type PanGestureHandlerEventPayload,
  State,
} from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import type { LocalPhoto } from "@/domain/records/photo";
import { listSessionPhotos } from "@/lib/database/repositories/photo-repository";
import { buildJpeg } from "./builders/jpeg";
import { buildDraft, buildPhoto, buildSession } from "./builders/records";
import { flushUpdates, pressButton } from "./render-app";
import type { DeviceOptions, SignedInDevice } from "./test-device";

const SESSION_ID = "5f0c2f0e-6c1b-4b8e-9a53-0d3f6f1c7a11";

export const SESSION_URL = `/sessions/${SESSION_ID}`;
export const SESSION_FORM_URL = `${SESSION_URL}/edit`;

const buildOrderedPhotos = (photos: Partial<LocalPhoto>[]): LocalPhoto[] =>
  generateNKeysBetween(null, null, photos.length).map((sessionOrder, index) =>
    buildPhoto({ sessionId: SESSION_ID, sessionOrder, ...photos[index] }),
  );

export const buildSessionWithPhotos = (photos: Partial<LocalPhoto>[]): DeviceOptions => ({
  sessions: [buildSession({ id: SESSION_ID, title: "Low tide" })],
  photos: buildOrderedPhotos(photos),
});

/** The timer started at 08:30 UTC, half an hour before the test clock. */
export const buildTimerWithPhotos = (photos: Partial<LocalPhoto>[]): DeviceOptions => ({
  drafts: [buildDraft({ id: SESSION_ID })],
  photos: buildOrderedPhotos(photos),
});

export const listPhotos = ({ store }: SignedInDevice): Promise<LocalPhoto[]> =>
  store.read((db) => listSessionPhotos(db, [SESSION_ID]));

/** 64 x 48 px: vermilion on the left, ultramarine on the right. */
export const buildTwoColorJpeg = (): Uint8Array<ArrayBuffer> =>
  buildJpeg({ width: 64, height: 48, getPixel: (x) => (x < 32 ? [230, 70, 40] : [40, 50, 160]) });

export const addFromLibrary = async (
  { services }: SignedInDevice,
  images: Parameters<typeof services.imagePicker.setNextResult>[0],
): Promise<void> => {
  services.imagePicker.setNextResult(images);
  await pressButton("Add photo");
  await pressButton(/Choose from library/);
};

/** Gives each FittedFrame 400 x 400 points, since Jest has no layout engine. */
export const layOutFrames = async (): Promise<void> => {
  for (const frame of await screen.findAllByTestId("fitted-frame")) {
    fireEvent(frame, "layout", { nativeEvent: { layout: { width: 400, height: 400 } } });
  }
  await flushUpdates();
};

export const performPan = async (
  gestureTestId: string,
  endEvent: Partial<PanGestureHandlerEventPayload>,
): Promise<void> => {
  act(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, ...endEvent },
    ]),
  );
  await flushUpdates();
};

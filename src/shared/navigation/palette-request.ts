import { router } from "expo-router";
import { create } from "zustand";

export type PaletteRequest = {
  sessionId: string;
  initialPalette: string[];
  onConfirm: (palette: string[]) => void;
};

// A route cannot return a value, so the picker reaches the unsaved form through here.
export const usePaletteRequestState = create<{ request: PaletteRequest | null }>(() => ({
  request: null,
}));

export const openPalettePicker = (request: PaletteRequest): void => {
  usePaletteRequestState.setState({ request });
  router.navigate("/palette");
};

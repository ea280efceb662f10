import without from "lodash/without";
import { useEffect } from "react";
import type { ViewProps } from "react-native";
import { createStore, useStore } from "zustand";

const overlayStack = createStore<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

/** Keeps `overlayId` on the stack of open overlays while the caller is mounted. */
export const useOverlayRegistration = (overlayId: string): void => {
  useEffect(() => {
    overlayStack.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
    return () =>
      overlayStack.setState(({ overlayIds }) => ({ overlayIds: without(overlayIds, overlayId) }));
  }, [overlayId]);
};

/**
 * TalkBack ignores `aria-modal`, so every layer below the top overlay must hide itself. The layer
 * of the screens has no `overlayId`.
 */
export const useLayerImportance = (overlayId?: string): ViewProps["importantForAccessibility"] =>
  useStore(overlayStack, ({ overlayIds }) =>
    overlayIds.at(-1) === overlayId ? "auto" : "no-hide-descendants",
  );

import { router } from "expo-router";
import type { MapCamera } from "@/lib/services/map-view.types";
import { waitForSpotEditor } from "@/lib/spots/spot-editor-signal";
import { useRequireSpotCapacity } from "./useRequireSpotCapacity";

type AddSpot = (camera?: MapCamera) => Promise<string | null>;

/**
 * The returned function opens the spot editor: on a movable pin at `camera`, or else at the current
 * position. It resolves to the resulting spot's id, or to null when no spot was saved.
 */
export const useAddSpot = (): AddSpot => {
  const requireSpotCapacity = useRequireSpotCapacity();

  return async (camera) => {
    if (!(await requireSpotCapacity())) {
      return null;
    }
    router.navigate({
      pathname: "/spots/new",
      params: camera && { ...camera.center, zoom: camera.zoom },
    });
    return waitForSpotEditor();
  };
};

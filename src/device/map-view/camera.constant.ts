import type { MapPadding } from "@/lib/services/map-view.types";

export const CAMERA_ANIMATION_MS = 400;

// The server rejects a zoom above 22, which a native map can exceed by default.
export const MAX_CAMERA_ZOOM = 20;

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

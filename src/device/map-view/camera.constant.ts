import type { MapPadding } from "@/lib/services/map-view.types";

export const CAMERA_ANIMATION_MS = 400;

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

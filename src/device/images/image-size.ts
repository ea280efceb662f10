import type { Size } from "@/domain/photos/image-geometry";

/** Returns whole pixels, and never enlarges. */
export const fitToMaxEdge = ({ width, height }: Size, maxEdgePx: number): Size => {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};

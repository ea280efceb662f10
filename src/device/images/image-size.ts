type ImageSize = { width: number; height: number };

/** Returns whole pixels, and never enlarges. */
export const fitToMaxEdge = ({ width, height }: ImageSize, maxEdgePx: number): ImageSize => {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};

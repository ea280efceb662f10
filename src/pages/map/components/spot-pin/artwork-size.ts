const MIN_ARTWORK_SIZE = 32;
const MAX_ARTWORK_SIZE = 56;
const SIZE_PER_DOUBLING = 5.5;

export const calculateArtworkSize = (visitCount: number): number =>
  Math.min(
    MAX_ARTWORK_SIZE,
    Math.round(MIN_ARTWORK_SIZE + SIZE_PER_DOUBLING * Math.log2(visitCount + 1)),
  );

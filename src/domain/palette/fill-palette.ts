import quantize from "@lokesh.dhakar/quantize";
import type { Oklab } from "culori/fn";
import groupBy from "lodash/groupBy";
import maxBy from "lodash/maxBy";
import minBy from "lodash/minBy";
import { MAX_SWATCH_COUNT } from "@/domain/records/session";
import { type Bitmap, getMeanColor, type Rgb, samplePixels } from "./bitmap";
import { convertHexToOklab, getColorDistance } from "./color-distance";

const PIXEL_STRIDE = 5;
const CLUSTER_COUNT = 48;
const MIN_AREA_FRACTION = 0.004;
const MIN_SWATCH_DISTANCE = 0.12;
/** Beyond this distance two colours are simply different, and more adds nothing to the score. */
const MAX_SCORED_DISTANCE = 0.3;
/** Gives greys a score, so that a pencil drawing has a palette too. */
const BASE_CHROMA = 0.04;

type Cluster = { hex: string; oklab: Oklab; areaFraction: number };

const findNearestCentroid = ([red, green, blue]: Rgb, centroids: Rgb[]): Rgb | undefined =>
  minBy(centroids, (rgb) => Math.hypot(rgb[0] - red, rgb[1] - green, rgb[2] - blue));

const findClusters = (bitmap: Bitmap): Cluster[] => {
  const pixels = samplePixels(bitmap, PIXEL_STRIDE);
  const centroids = quantize(pixels, CLUSTER_COUNT).palette();
  return Object.values(groupBy(pixels, (pixel) => findNearestCentroid(pixel, centroids)?.join()))
    .map((members) => {
      // The quantiser's own colours have five bits a channel, which tints white paper.
      const hex = getMeanColor(members);
      return { hex, oklab: convertHexToOklab(hex), areaFraction: members.length / pixels.length };
    })
    .filter(({ areaFraction }) => areaFraction >= MIN_AREA_FRACTION);
};

/** Area counts by its cube root, so a small red boat beats a third shade of the sea. */
const selectNextColor = (clusters: Cluster[], palette: string[]): string | undefined => {
  const paletteColors = palette.map(convertHexToOklab);
  const getDistance = ({ oklab }: Cluster): number =>
    Math.min(MAX_SCORED_DISTANCE, ...paletteColors.map((color) => getColorDistance(color, oklab)));
  const calculateScore = (cluster: Cluster): number =>
    Math.cbrt(cluster.areaFraction) *
    getDistance(cluster) *
    (BASE_CHROMA + Math.hypot(cluster.oklab.a, cluster.oklab.b));

  const candidates = clusters.filter((cluster) => getDistance(cluster) >= MIN_SWATCH_DISTANCE);
  return maxBy(candidates, calculateScore)?.hex;
};

/** Returns `palette` with its free slots filled by distinct colours of `bitmap`, while any remain. */
export const fillPalette = (palette: string[], bitmap: Bitmap): string[] => {
  const clusters = findClusters(bitmap);
  const filledPalette = [...palette];
  while (filledPalette.length < MAX_SWATCH_COUNT) {
    const color = selectNextColor(clusters, filledPalette);
    if (color === undefined) {
      break;
    }
    filledPalette.push(color);
  }
  return filledPalette;
};

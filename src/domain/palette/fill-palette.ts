import { MMCQ } from "@vibrant/quantizer-mmcq";
import type { Oklab } from "culori/fn";
import maxBy from "lodash/maxBy";
import { MAX_SWATCH_COUNT } from "@/domain/records/session";
import { type Bitmap, convertRgbToHex } from "./bitmap";
import { convertHexToOklab, getColorDistance } from "./color-distance";

const CLUSTER_COUNT = 48;
const MIN_AREA_FRACTION = 0.004;
const MIN_SWATCH_DISTANCE = 0.08;
/** Beyond this distance two colours are simply different, and more adds nothing to the score. */
const MAX_SCORED_DISTANCE = 0.25;
/** Gives greys a score, so that a pencil drawing has a palette too. */
const BASE_CHROMA = 0.04;

type Cluster = { hex: string; oklab: Oklab; areaFraction: number };

const findClusters = ({ data, width, height }: Bitmap): Cluster[] =>
  MMCQ(new Uint8ClampedArray(data), { colorCount: CLUSTER_COUNT })
    .map(({ rgb, population }) => {
      const hex = convertRgbToHex(rgb);
      return { hex, oklab: convertHexToOklab(hex), areaFraction: population / (width * height) };
    })
    .filter(({ areaFraction }) => areaFraction >= MIN_AREA_FRACTION);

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

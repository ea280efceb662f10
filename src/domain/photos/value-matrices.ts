import { convertRgbToLrgb } from "culori/fn";

/** The colour space in which a renderer applies a colour matrix. */
export type FilterColorSpace = "sRGB" | "linearRGB";

export const VALUE_MODES = ["grayscale", "fourSteps", "threeSteps", "twoSteps"] as const;

export type ValueMode = (typeof VALUE_MODES)[number];

/** Three colour channels hold three thresholds, which separate at most four values. */
export const STEP_COUNTS = { fourSteps: 4, threeSteps: 3, twoSteps: 2 };

/** The 20 coefficients of an SVG feColorMatrix, row by row. */
type ColorMatrix = number[];

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const ALPHA_ROW = [0, 0, 0, 1, 0];
/** The step whose threshold each of the red, green and blue channels tests. */
const CHANNEL_STEPS = [1, 2, 3];
const THRESHOLD_SLOPE = 255;
const DARKEST_GRAY = 0.14;
const LIGHTEST_GRAY = 0.96;

const convertGray = (gray: number, colorSpace: FilterColorSpace): number =>
  colorSpace === "sRGB" ? gray : convertRgbToLrgb({ r: gray, g: gray, b: gray }).r;

const buildGrayMatrix = (row: number[]): ColorMatrix => [...row, ...row, ...row, ...ALPHA_ROW];

/** Returns the sRGB gray, 0 to 1, in which a step is drawn. Step 0 is the darkest. */
export const getStepGray = (step: number, stepCount: number): number =>
  DARKEST_GRAY + (LIGHTEST_GRAY - DARKEST_GRAY) * Math.min(1, step / (stepCount - 1));

/**
 * Returns the matrices to apply in order. Steps take two, because react-native-svg has no native
 * feComponentTransfer. The first is so steep that each channel clamps to 0 or 1, by whether the
 * luminance passes that channel's threshold. The second adds one step for each threshold passed.
 */
export const buildValueMatrices = (
  mode: ValueMode,
  colorSpace: FilterColorSpace,
): ColorMatrix[] => {
  if (mode === "grayscale") {
    return [buildGrayMatrix([...LUMINANCE_WEIGHTS, 0, 0])];
  }
  const stepCount = STEP_COUNTS[mode];
  const getLevel = (step: number): number => convertGray(getStepGray(step, stepCount), colorSpace);
  const thresholdRows = CHANNEL_STEPS.flatMap((step) => [
    ...LUMINANCE_WEIGHTS.map((weight) => weight * THRESHOLD_SLOPE),
    0,
    0.5 - convertGray(step / stepCount, colorSpace) * THRESHOLD_SLOPE,
  ]);
  const levelIncrements = CHANNEL_STEPS.map((step) => getLevel(step) - getLevel(step - 1));
  return [[...thresholdRows, ...ALPHA_ROW], buildGrayMatrix([...levelIncrements, 0, getLevel(0)])];
};

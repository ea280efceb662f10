import sharp, { type Sharp } from "sharp";

export type Rgb = [red: number, green: number, blue: number];

export const QUADRANT_COLORS = {
  topLeft: [207, 70, 48],
  topRight: [63, 127, 156],
  bottomLeft: [240, 198, 110],
  bottomRight: [95, 133, 95],
} satisfies Record<string, Rgb>;

export const drawSvg = (width: number, height: number, shapes: string): Sharp =>
  sharp(Buffer.from(`<svg width="${width}" height="${height}">${shapes}</svg>`));

/** Four flat patches, by which a test tells an image's orientation and crop. */
export const drawQuadrants = (width: number, height: number): Sharp =>
  drawSvg(
    width,
    height,
    `<rect width="50%" height="50%" fill="rgb(${QUADRANT_COLORS.topLeft})" />
     <rect x="50%" width="50%" height="50%" fill="rgb(${QUADRANT_COLORS.topRight})" />
     <rect y="50%" width="50%" height="50%" fill="rgb(${QUADRANT_COLORS.bottomLeft})" />
     <rect x="50%" y="50%" width="50%" height="50%" fill="rgb(${QUADRANT_COLORS.bottomRight})" />`,
  );

export const readPixel = async (image: Buffer, left: number, top: number): Promise<number[]> => [
  ...(await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
];

/** Returns the largest difference in any one channel, 0 to 255. */
export const getChannelError = (actual: number[], expected: Rgb): number =>
  Math.max(...expected.map((value, channel) => Math.abs(value - (actual[channel] ?? Number.NaN))));

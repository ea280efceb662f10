import sharp, { type Sharp } from 'sharp';

/** A flat rgb(200, 80, 40) image. */
export const buildImage = (width = 64, height = 48): Sharp =>
  sharp({ create: { width, height, channels: 3, background: { r: 200, g: 80, b: 40 } } });

export const buildJpeg = (width?: number, height?: number): Promise<Buffer> =>
  buildImage(width, height).jpeg().toBuffer();

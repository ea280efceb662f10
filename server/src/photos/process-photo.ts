import { BadRequestException, UnsupportedMediaTypeException } from '@nestjs/common';
import pLimit from 'p-limit';
import sharp, { type JpegOptions } from 'sharp';
import { MAX_PHOTO_EDGE_PX, THUMBNAIL_EDGE_PX } from './photo-format.js';
import type { PhotoSize } from './photos.schemas.js';

// Optimised Huffman tables would save 5% of the file, but hold the whole image's coefficients in memory.
const FULL_JPEG_OPTIONS: JpegOptions = { quality: 90, optimiseCoding: false };
const THUMBNAIL_JPEG_OPTIONS: JpegOptions = { quality: 80 };

// sharp shares libuv's four threads with file reads, gzip and argon2, which a burst of uploads must not block.
const MAX_CONCURRENT_ENCODE_COUNT = 2;

const limitConcurrency = pLimit(MAX_CONCURRENT_ENCODE_COUNT);

// Each image is processed once, so libvips' operation cache would only hold memory.
sharp.cache(false);

const rejectUndecodableImage = (cause: unknown): never => {
  throw new BadRequestException('body is a truncated or corrupt JPEG', { cause });
};

/** sharp omits EXIF, XMP and IPTC from its output, and with them every location tag. */
const encodeJpeg = (bytes: Buffer, maxEdgePx: number, options: JpegOptions): Promise<Buffer> =>
  sharp(bytes, { autoOrient: true, limitInputPixels: MAX_PHOTO_EDGE_PX ** 2 })
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .keepIccProfile()
    .jpeg(options)
    .toBuffer();

/** Validates an uploaded JPEG and returns both sizes, upright and with no metadata but the colour profile. */
export const processPhoto = async (bytes: Buffer): Promise<Record<PhotoSize, Buffer>> => {
  // metadata() decodes no pixels, so it needs no pixel limit.
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectUndecodableImage);
  if (format !== 'jpeg') {
    throw new UnsupportedMediaTypeException(`body has format ${format}, expected JPEG`);
  }
  const longEdgePx = Math.max(width, height);
  if (longEdgePx > MAX_PHOTO_EDGE_PX) {
    throw new BadRequestException(`photo long edge ${longEdgePx} exceeds MAX_PHOTO_EDGE_PX (${MAX_PHOTO_EDGE_PX})`);
  }
  const [full, thumbnail] = await Promise.all([
    limitConcurrency(encodeJpeg, bytes, MAX_PHOTO_EDGE_PX, FULL_JPEG_OPTIONS),
    limitConcurrency(encodeJpeg, bytes, THUMBNAIL_EDGE_PX, THUMBNAIL_JPEG_OPTIONS),
  ]).catch(rejectUndecodableImage);
  return { full, thumbnail };
};

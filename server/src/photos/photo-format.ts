export const JPEG_MEDIA_TYPE = 'image/jpeg';
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_EDGE_PX = 2048;
export const THUMBNAIL_EDGE_PX = 512;

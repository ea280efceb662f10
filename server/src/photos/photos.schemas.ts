import { z } from 'zod';
import { uuidSchema } from '../sync/records/field.schemas.js';

const photoSizeSchema = z.enum(['full', 'thumbnail']);

export const photoReferenceSchema = z.object({ photoId: uuidSchema });

export const downloadQuerySchema = z.object({ size: photoSizeSchema.default('full') });

export const uploadResultSchema = z.object({ storageKey: z.string() }).meta({ id: 'UploadResult' });

export type PhotoSize = z.infer<typeof photoSizeSchema>;
export type PhotoReference = z.infer<typeof photoReferenceSchema>;
export type DownloadQuery = z.infer<typeof downloadQuerySchema>;
export type UploadResult = z.infer<typeof uploadResultSchema>;

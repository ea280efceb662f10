import { z } from 'zod';
import { changesSchema } from '../sync/sync.schemas.js';
import { userSchema } from '../users/user.schema.js';

const archiveLinkSchema = z
  .object({
    url: z.url().describe('Needs no bearer token.'),
    expiresAt: z.iso.datetime(),
    photoCount: z.int().min(1),
    byteCount: z.int().min(0).describe('The total size of the photos.'),
  })
  .meta({ id: 'ArchiveLink' });

export const accountExportSchema = z
  .object({
    exportedAt: z.iso.datetime(),
    user: userSchema,
    records: changesSchema,
    archives: z.array(archiveLinkSchema),
  })
  .meta({ id: 'AccountExport' });

export type ArchiveLink = z.infer<typeof archiveLinkSchema>;
export type AccountExport = z.infer<typeof accountExportSchema>;

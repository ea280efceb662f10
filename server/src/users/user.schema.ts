import { z } from 'zod';
import { profileSchema } from '../sync/records/profile.schema.js';

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.email(),
    createdAt: z.iso.datetime(),
    premiumUntil: z.iso.datetime().nullable(),
    hasPassword: z.boolean(),
    profile: profileSchema.nullable(),
  })
  .meta({ id: 'User' });

export type User = z.infer<typeof userSchema>;

import { z } from 'zod';

export const MAX_SLUG_LENGTH = 64;
// ISO 8601 has a year 0, which PostgreSQL rejects.
const MIN_YEAR = 1800;

export const MEDIA = [
  'watercolour',
  'oil',
  'acrylic',
  'gouache',
  'pencil',
  'ink',
  'pastel',
  'digital',
  'other',
] as const;

const hasSupportedYear = (isoDate: string): boolean => Number.parseInt(isoDate, 10) >= MIN_YEAR;

export const createTextSchema = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength)
    // PostgreSQL rejects a lone surrogate, which a length limit leaves when it cuts an emoji in half.
    .overwrite((text) => text.toWellFormed())
    .refine((text) => !text.includes('\0'), 'contains U+0000, which PostgreSQL cannot store');

/** zod validates every item before the length, so an oversized array is first truncated to one item too many. */
export const createArraySchema = <T>(itemSchema: z.ZodType<T>, maxLength: number): z.ZodType<T[]> =>
  z.preprocess(
    (value) => (Array.isArray(value) ? value.slice(0, maxLength + 1) : value),
    z.array(itemSchema).max(maxLength),
  );

/** Lowercased as PostgreSQL returns it, so that pushed and stored ids compare equal. */
export const uuidSchema = z.guid().toLowerCase();

export const slugSchema = z
  .string()
  .max(MAX_SLUG_LENGTH, { abort: true })
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected a kebab-case slug');

export const timestampSchema = z.iso.datetime({ abort: true }).refine(hasSupportedYear, `year is before ${MIN_YEAR}`);

export const localDateSchema = z.iso.date({ abort: true }).refine(hasSupportedYear, `year is before ${MIN_YEAR}`);

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);

export const mediumSchema = z.enum(MEDIA).meta({ id: 'Medium' });

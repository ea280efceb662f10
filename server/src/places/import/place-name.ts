import { z } from 'zod';
import { MAX_PLACE_NAME_LENGTH, type PlaceType } from '../places.schemas.js';

const UNNAMED_VIEWPOINT_NAME = 'Viewpoint';
/** U+FFFD stands for bytes that are not UTF-8. PostgreSQL cannot store an unpaired surrogate. */
const INVALID_CHARACTER_PATTERN = /[\uFFFD\p{Surrogate}]/u;

/** Yields an empty string for a blank name. */
export const placeNameSchema = z
  .string()
  .normalize()
  .overwrite((name) => name.replaceAll(/[\s\p{Control}]+/gu, ' ').trim())
  .max(MAX_PLACE_NAME_LENGTH)
  .refine((name) => !INVALID_CHARACTER_PATTERN.test(name), 'invalid UTF-8; save the file as UTF-8');

/** An unnamed viewpoint is still worth a visit, whereas an unnamed park or garden is usually a verge or a yard. */
export const resolvePlaceName = (name: string, type: PlaceType): string | undefined =>
  name || (type === 'viewpoint' ? UNNAMED_VIEWPOINT_NAME : undefined);

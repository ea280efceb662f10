import { z } from 'zod';
import { latitudeSchema } from '../sync/records/field.schemas.js';
import { createNumericTextSchema } from '../validation/numeric-text.js';

export const MAX_ZOOM = 22;

const colorSchemeSchema = z.enum(['light', 'dark']).meta({ id: 'MapColorScheme' });

export const tileAddressSchema = z
  .object({
    colorScheme: colorSchemeSchema,
    z: createNumericTextSchema(z.int().min(0).max(MAX_ZOOM)),
    x: createNumericTextSchema(z.int().min(0)),
    y: createNumericTextSchema(z.int().min(0)),
  })
  .refine((address) => Math.max(address.x, address.y) < 2 ** address.z, 'x and y must be less than 2^z');

const unwrappedLongitudeSchema = createNumericTextSchema(z.number()).describe(
  'May exceed ±180, as a map reports it after panning across the antimeridian.',
);

export const viewportSchema = z
  .object({
    colorScheme: colorSchemeSchema,
    zoom: createNumericTextSchema(z.number().min(0).max(MAX_ZOOM)),
    north: createNumericTextSchema(latitudeSchema),
    south: createNumericTextSchema(latitudeSchema),
    east: unwrappedLongitudeSchema,
    west: unwrappedLongitudeSchema,
  })
  .refine(({ north, south }) => north >= south, 'north must not be less than south');

export const mapAttributionSchema = z
  .object({
    provider: z
      .enum(['google', 'schematic', 'none'])
      .meta({ id: 'MapProvider', description: '`none`: the server has no map key and serves no tiles.' }),
    copyright: z.string(),
  })
  .meta({ id: 'MapAttribution' });

export type ColorScheme = z.infer<typeof colorSchemeSchema>;
export type TileAddress = z.infer<typeof tileAddressSchema>;
export type Viewport = z.infer<typeof viewportSchema>;
export type MapAttribution = z.infer<typeof mapAttributionSchema>;

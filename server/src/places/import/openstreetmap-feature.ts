import { z } from 'zod';
import { createNumericTextSchema } from '../../validation/numeric-text.js';
import type { Position, Ring } from './locate-area.js';
import { placeNameSchema } from './place-name.js';

const MIN_RING_LENGTH = 4;
const POSITION_FORMAT = '[longitude, latitude] in degrees';
const ATTRIBUTE_HINT = 'export with `osmium export -a type,id`';

const isNumberWithin = (value: unknown, maxMagnitude: number): boolean =>
  typeof value === 'number' && Math.abs(value) <= maxMagnitude;

const isPosition = (value: unknown): boolean =>
  Array.isArray(value) && isNumberWithin(value[0], 180) && isNumberWithin(value[1], 90);

// Checked in place: z.array() would copy each vertex, and report an issue for each one of a projected polygon.
const ringSchema = z.custom<Ring>(
  (value) => Array.isArray(value) && value.length >= MIN_RING_LENGTH && value.every(isPosition),
  `expected a ring of at least ${MIN_RING_LENGTH} positions, each ${POSITION_FORMAT}`,
);

const polygonSchema = z.tuple([ringSchema], ringSchema);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: z.custom<Position>(isPosition, `expected ${POSITION_FORMAT}`) }),
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.tuple([polygonSchema], polygonSchema) }),
  z.object({ type: z.literal(['MultiPoint', 'LineString', 'MultiLineString', 'GeometryCollection']) }),
]);

const tagSchema = z.string().trim().toLowerCase().nullish();

export const featureSchema = z.object({
  type: z.literal('Feature'),
  geometry: geometrySchema.nullable(),
  properties: z.object({
    '@type': z.enum(['node', 'way', 'relation'], `expected node, way or relation; ${ATTRIBUTE_HINT}`),
    '@id': createNumericTextSchema(z.int(`expected an integer; ${ATTRIBUTE_HINT}`)),
    name: placeNameSchema.nullish(),
    'name:en': placeNameSchema.nullish(),
    leisure: tagSchema,
    tourism: tagSchema,
    access: tagSchema,
    'garden:type': tagSchema,
  }),
});

export type Feature = z.infer<typeof featureSchema>;

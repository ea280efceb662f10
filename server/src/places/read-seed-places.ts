import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { formatIssues } from '../validation/format-issues.js';
import { createNumericTextSchema } from '../validation/numeric-text.js';
import { placeSchema } from './places.schemas.js';

const SEED_DIRECTORY = new URL('../../data/', import.meta.url);

const seedPlaceSchema = placeSchema.omit({ dataSource: true }).extend({
  country: z.string().length(2),
  city: z.string().min(1),
  lat: createNumericTextSchema(placeSchema.shape.lat),
  lng: createNumericTextSchema(placeSchema.shape.lng),
});

export type SeedPlace = z.infer<typeof seedPlaceSchema>;

const readSeedFile = (fileName: string): SeedPlace[] =>
  parse(readFileSync(new URL(fileName, SEED_DIRECTORY)), { bom: true, columns: true, skipEmptyLines: true }).map(
    (record: unknown, index: number) => {
      const { data: place, error } = seedPlaceSchema.safeParse(record);
      if (error) {
        throw new Error(`data/${fileName}, record ${index + 1}: ${formatIssues(error)}`);
      }
      return place;
    },
  );

export const readSeedPlaces = (): SeedPlace[] =>
  readdirSync(SEED_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.csv'))
    .flatMap(readSeedFile);

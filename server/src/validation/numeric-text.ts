import { z } from 'zod';

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

const parseDecimal = (value: unknown): unknown =>
  typeof value === 'string' && DECIMAL_PATTERN.test(value.trim()) ? Number(value) : value;

/** Reads a number from text. `z.coerce.number()` would read an empty value as 0, which is a valid coordinate. */
export const createNumericTextSchema = (schema: z.ZodNumber): z.ZodType<number> => z.preprocess(parseDecimal, schema);

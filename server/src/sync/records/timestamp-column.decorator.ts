import { Column, type ColumnOptions, type ValueTransformer } from 'typeorm';

const isoStringTransformer: ValueTransformer = {
  from: (value: Date | null): string | null => value?.toISOString() ?? null,
  to: (value: string | null): string | null => value,
};

/** A `timestamptz` column whose property is an ISO string, as in the API. */
export const TimestampColumn = (options: ColumnOptions = {}): PropertyDecorator =>
  Column({ ...options, type: 'timestamptz', transformer: isoStringTransformer });

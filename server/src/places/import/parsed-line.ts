import type { z } from 'zod';
import { formatIssues } from '../../validation/format-issues.js';
import type { PlaceRow } from '../place.entity.js';

export const SKIP_REASONS = {
  otherType: 'not a park, garden or viewpoint',
  private: 'private or residential',
  unnamed: 'unnamed park or garden',
  historical: 'no longer exists',
  unsupportedGeometry: 'neither a point nor an area',
  repeatedId: 'same id as a later record',
} as const;

export type SkipReason = keyof typeof SKIP_REASONS;

export type ParsedLine =
  | { kind: 'place'; place: PlaceRow }
  /** `closedPlaceId` names a place that an earlier import may have stored and that nobody can visit now. */
  | { kind: 'skipped'; reason: SkipReason; closedPlaceId?: string }
  | { kind: 'malformed'; message: string };

export type LineParser = (line: string) => ParsedLine;

export const describeInvalidLine = (error: z.ZodError): ParsedLine => ({
  kind: 'malformed',
  message: formatIssues(error),
});

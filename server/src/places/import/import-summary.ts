import { SKIP_REASONS, type SkipReason } from './parsed-line.js';

const COUNT_COLUMN_WIDTH = 11;

export type ImportSummary = {
  recordCount: number;
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  skippedCounts: Map<SkipReason, number>;
  malformedCount: number;
  mergedCount: number;
  removedCount: number;
  replacedSeedCount: number;
};

export const createImportSummary = (): ImportSummary => ({
  recordCount: 0,
  addedCount: 0,
  updatedCount: 0,
  unchangedCount: 0,
  skippedCounts: new Map(),
  malformedCount: 0,
  mergedCount: 0,
  removedCount: 0,
  replacedSeedCount: 0,
});

const formatCount = (count: number): string => count.toLocaleString('en');

const formatRow = (count: number, label: string): string =>
  `${formatCount(count).padStart(COUNT_COLUMN_WIDTH)}  ${label}`;

export const formatProgress = ({ recordCount, addedCount, updatedCount }: ImportSummary): string =>
  `${formatCount(recordCount)} records read, ${formatCount(addedCount + updatedCount)} places written`;

export const formatSummary = (summary: ImportSummary): string =>
  [
    `Records read: ${formatCount(summary.recordCount)}`,
    formatRow(summary.addedCount, 'added'),
    formatRow(summary.updatedCount, 'updated'),
    formatRow(summary.unchangedCount, 'unchanged'),
    ...[...summary.skippedCounts].map(([reason, count]) => formatRow(count, `skipped: ${SKIP_REASONS[reason]}`)),
    formatRow(summary.malformedCount, 'malformed'),
    'No longer listed:',
    formatRow(summary.mergedCount, 'points merged into an area'),
    formatRow(summary.replacedSeedCount, 'seed places replaced'),
    formatRow(summary.removedCount, 'places that became private or historical'),
  ].join('\n');

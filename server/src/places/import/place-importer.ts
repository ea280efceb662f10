import { extname } from 'node:path';
import { Any, type DataSource } from 'typeorm';
import { PlaceEntity, type PlaceRow } from '../place.entity.js';
import { mergePointsIntoAreas } from '../queries/merge-points-into-areas.js';
import { runPlacesTransaction } from '../queries/run-places-transaction.js';
import { supersedeSeedPlaces } from '../queries/supersede-seed-places.js';
import { upsertPlaces } from '../queries/upsert-places.js';
import { ImportError } from './import-error.js';
import { createImportSummary, type ImportSummary } from './import-summary.js';
import { parseGeoNamesLine } from './parse-geonames-line.js';
import { parseOpenStreetMapLine } from './parse-openstreetmap-line.js';
import type { LineParser, ParsedLine, SkipReason } from './parsed-line.js';
import { readLines } from './read-lines.js';

const BATCH_RECORD_COUNT = 2000;
/** So many malformed lines in a row mean that the file has another format or encoding. */
const MAX_CONSECUTIVE_MALFORMED_COUNT = 20;

const PARSERS_BY_EXTENSION = new Map<string, LineParser>([
  ['.geojsonseq', parseOpenStreetMapLine],
  ['.txt', parseGeoNamesLine],
]);
const SUPPORTED_FORMATS = 'an OpenStreetMap export (.geojsonseq) or an unzipped GeoNames dump (.txt), in UTF-8';

export type ImportListener = {
  onProgress: (summary: ImportSummary) => void;
  onMalformedLine: (lineNumber: number, message: string) => void;
};

/** One run over one file. Each batch is a transaction, so a run that was interrupted can be repeated. */
export class PlaceImporter {
  private readonly summary = createImportSummary();
  private readonly pendingPlaces = new Map<string, PlaceRow>();
  private readonly pendingClosedIds = new Set<string>();
  private consecutiveMalformedCount = 0;

  constructor(
    private readonly dataSource: DataSource,
    private readonly listener: ImportListener,
  ) {}

  async importFile(filePath: string): Promise<ImportSummary> {
    const parseLine = PARSERS_BY_EXTENSION.get(extname(filePath).toLowerCase());
    if (!parseLine) {
      throw new ImportError(`unsupported file extension "${extname(filePath)}": expected ${SUPPORTED_FORMATS}`);
    }
    for await (const { lineNumber, text } of readLines(filePath)) {
      this.addRecord(lineNumber, parseLine(text));
      if (this.summary.recordCount % BATCH_RECORD_COUNT === 0) {
        await this.writeBatch();
        this.listener.onProgress(this.summary);
      }
    }
    if (this.summary.recordCount === 0) {
      throw new ImportError(`${filePath} is empty`);
    }
    await this.writeBatch();
    this.summary.replacedSeedCount = await runPlacesTransaction(this.dataSource, supersedeSeedPlaces);
    return this.summary;
  }

  private addRecord(lineNumber: number, record: ParsedLine): void {
    this.summary.recordCount += 1;
    this.consecutiveMalformedCount = record.kind === 'malformed' ? this.consecutiveMalformedCount + 1 : 0;
    switch (record.kind) {
      case 'place':
        if (this.pendingPlaces.has(record.place.id)) {
          this.countSkippedRecord('repeatedId');
        }
        this.pendingPlaces.set(record.place.id, record.place);
        break;
      case 'skipped':
        this.countSkippedRecord(record.reason);
        if (record.closedPlaceId) {
          this.pendingClosedIds.add(record.closedPlaceId);
        }
        break;
      case 'malformed':
        this.reportMalformedLine(lineNumber, record.message);
        break;
    }
  }

  private countSkippedRecord(reason: SkipReason): void {
    this.summary.skippedCounts.set(reason, (this.summary.skippedCounts.get(reason) ?? 0) + 1);
  }

  private reportMalformedLine(lineNumber: number, message: string): void {
    this.summary.malformedCount += 1;
    this.listener.onMalformedLine(lineNumber, message);
    if (this.consecutiveMalformedCount === MAX_CONSECUTIVE_MALFORMED_COUNT) {
      throw new ImportError(
        `stopped at line ${lineNumber} after ${MAX_CONSECUTIVE_MALFORMED_COUNT} consecutive malformed lines: expected ${SUPPORTED_FORMATS}`,
      );
    }
  }

  private async writeBatch(): Promise<void> {
    const { summary, pendingPlaces, pendingClosedIds } = this;
    if (pendingPlaces.size + pendingClosedIds.size === 0) {
      return;
    }
    await runPlacesTransaction(this.dataSource, async (manager) => {
      const writtenPlaces = await upsertPlaces(manager, [...pendingPlaces.values()]);
      const writtenIds = writtenPlaces.map(({ id }) => id);
      const addedCount = writtenPlaces.filter(({ isNew }) => isNew).length;
      const deletion = await manager.delete(PlaceEntity, { id: Any([...pendingClosedIds]) });
      summary.mergedCount += await mergePointsIntoAreas(manager, writtenIds);
      summary.removedCount += deletion.affected ?? 0;
      summary.addedCount += addedCount;
      summary.updatedCount += writtenPlaces.length - addedCount;
      summary.unchangedCount += pendingPlaces.size - writtenPlaces.length;
    });
    pendingPlaces.clear();
    pendingClosedIds.clear();
  }
}

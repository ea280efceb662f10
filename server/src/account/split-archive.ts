// jszip writes no ZIP64 records, so its output is corrupt past 4 GB or 65,535 entries.
const MAX_PART_BYTES = 2_000_000_000;
const MAX_PART_ENTRY_COUNT = 65_000;
/** An upper bound for an entry's local header, data descriptor and central directory record. */
const ENTRY_OVERHEAD_BYTES = 256;

type ArchivePart = { photoIds: string[]; byteCount: number };

const canAddEntry = (part: ArchivePart, byteCount: number): boolean => {
  const entryCount = part.photoIds.length + 1;
  const archiveBytes = part.byteCount + byteCount + entryCount * ENTRY_OVERHEAD_BYTES;
  return entryCount <= MAX_PART_ENTRY_COUNT && archiveBytes <= MAX_PART_BYTES;
};

export const splitArchive = (photos: { id: string; byteCount: number }[]): ArchivePart[] => {
  const parts: ArchivePart[] = [];
  for (const { id, byteCount } of photos) {
    const lastPart = parts.at(-1);
    if (lastPart && canAddEntry(lastPart, byteCount)) {
      lastPart.photoIds.push(id);
      lastPart.byteCount += byteCount;
    } else {
      parts.push({ photoIds: [id], byteCount });
    }
  }
  return parts;
};

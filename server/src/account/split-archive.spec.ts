import { splitArchive } from './split-archive.js';

const buildPhotos = (byteCounts: number[]) => byteCounts.map((byteCount, index) => ({ id: String(index), byteCount }));

describe('splitArchive', () => {
  it('returns no part for no photos', () => {
    expect(splitArchive([])).toEqual([]);
  });

  it('starts a new part before one would exceed 2 GB', () => {
    const parts = splitArchive(buildPhotos([900_000_000, 900_000_000, 900_000_000]));

    expect(parts).toEqual([
      { photoIds: ['0', '1'], byteCount: 1_800_000_000 },
      { photoIds: ['2'], byteCount: 900_000_000 },
    ]);
  });

  it('counts the ZIP headers towards the 2 GB', () => {
    expect(splitArchive(buildPhotos([1_000_000_000, 1_000_000_000]))).toHaveLength(2);
  });

  it('keeps each part under the entry limit of the ZIP format', () => {
    const parts = splitArchive(buildPhotos(Array.from({ length: 70_000 }, () => 1)));

    expect(parts.map(({ photoIds }) => photoIds.length)).toEqual([65_000, 5_000]);
  });
});

import { PlaceEntity } from '../src/places/place.entity.js';
import { buildAreaLine, buildGeoNamesLine, buildNodeLine, moveNorth } from './support/place-builders.js';
import { usePlaceImportHarness } from './support/place-import-harness.js';

const harness = usePlaceImportHarness();

const buildNodeLines = (count: number) =>
  Array.from({ length: count }, (_, index) => buildNodeLine({ '@id': index }, moveNorth(index * 100)));

describe('importing places', () => {
  it.each([
    ['places.geojsonseq', buildNodeLine(), 'osm_node_1', 'openstreetmap'],
    ['PT.TXT', buildGeoNamesLine(), 'geonames_1', 'geonames'],
  ])('makes a place in %s searchable', async (fileName, line, id, dataSource) => {
    await harness.importFile(fileName, line);

    expect(await harness.findPlacesNearOrigin()).toEqual([
      { id, name: 'Mill Park', type: 'park', lat: 40, lng: -40, dataSource },
    ]);
  });

  it('stores SQL and JSON syntax in a name as text', async () => {
    await harness.importFeatures([buildNodeLine({ name: `St John's "Wood"; -- \\ $1` })]);

    expect(await harness.findPlacesNearOrigin()).toMatchObject([{ name: `St John's "Wood"; -- \\ $1` }]);
  });

  it('stores every place of a file that spans batches', async () => {
    await harness.importFeatures(buildNodeLines(2001));

    expect(await harness.dataSource.manager.count(PlaceEntity)).toBe(2001);
  });

  it('reports progress after each full batch', async () => {
    const recordCounts: number[] = [];

    await harness.importFeatures(buildNodeLines(4001), {
      onProgress: ({ recordCount }) => recordCounts.push(recordCount),
    });

    expect(recordCounts).toEqual([2000, 4000]);
  });

  it('counts skipped records by reason', async () => {
    const { skippedCounts } = await harness.importFeatures([
      buildNodeLine({ '@id': 1, access: 'private' }),
      buildNodeLine({ '@id': 2, name: undefined }),
      buildNodeLine({ '@id': 3, name: undefined }),
    ]);

    expect(Object.fromEntries(skippedCounts)).toEqual({ private: 1, unnamed: 2 });
  });

  it('keeps the last record of a repeated id', async () => {
    await harness.importFeatures([buildNodeLine({ name: 'First' }), buildNodeLine({ name: 'Last' })]);

    expect(await harness.findPlacesNearOrigin()).toMatchObject([{ name: 'Last' }]);
  });
});

describe('importing again', () => {
  it('writes nothing for the same file', async () => {
    const lines = [buildNodeLine(), buildAreaLine(), buildNodeLine({ '@id': 2, name: 'Quay Park' })];
    await harness.importFeatures(lines);
    const expectedVersions = await harness.readRowVersions();

    const summary = await harness.importFeatures(lines);

    expect(summary).toMatchObject({ addedCount: 0, updatedCount: 0, unchangedCount: 3, mergedCount: 0 });
    expect(await harness.readRowVersions()).toEqual(expectedVersions);
  });

  it('updates a renamed place under the same id', async () => {
    await harness.importFeatures([buildNodeLine()]);

    const summary = await harness.importFeatures([buildNodeLine({ name: 'Quay Park' })]);

    expect(summary).toMatchObject({ addedCount: 0, updatedCount: 1 });
    expect(await harness.findPlacesNearOrigin()).toMatchObject([{ id: 'osm_node_1', name: 'Quay Park' }]);
  });

  it('removes a place that became private', async () => {
    await harness.importFeatures([buildNodeLine()]);

    const summary = await harness.importFeatures([buildNodeLine({ access: 'private' })]);

    expect(summary.removedCount).toBe(1);
    expect(await harness.findIdsNearOrigin()).toEqual([]);
  });
});

describe('merging a point into an area', () => {
  it('keeps only the area', async () => {
    const summary = await harness.importFeatures([
      buildNodeLine({ name: 'MILL PARK' }, moveNorth(150)),
      buildAreaLine(),
    ]);

    expect(summary.mergedCount).toBe(1);
    expect(await harness.findIdsNearOrigin()).toEqual(['osm_way_1']);
  });

  it('reaches a node at the edge of a large area', async () => {
    await harness.importFeatures([buildNodeLine({}, moveNorth(2200)), buildAreaLine({}, 0.02)]);

    expect(await harness.findIdsNearOrigin()).toEqual(['osm_way_1']);
  });

  it('merges a node from an earlier import', async () => {
    await harness.importFeatures([buildNodeLine()]);

    await harness.importFeatures([buildAreaLine()]);

    expect(await harness.findIdsNearOrigin()).toEqual(['osm_way_1']);
  });

  it('merges a GeoNames point into an area from an earlier import', async () => {
    await harness.importFeatures([buildAreaLine()]);

    await harness.importFile('PT.txt', buildGeoNamesLine());

    expect(await harness.findIdsNearOrigin()).toEqual(['osm_way_1']);
  });

  it.each([
    ['with another name', buildNodeLine({ name: 'Quay Park' })],
    ['of another type', buildNodeLine({ leisure: 'garden' })],
    ['far from the area', buildNodeLine({}, moveNorth(400))],
  ])('keeps a node %s', async (_description, nodeLine) => {
    await harness.importFeatures([nodeLine, buildAreaLine()]);

    expect(await harness.findIdsNearOrigin()).toEqual(['osm_node_1', 'osm_way_1']);
  });

  it('keeps two adjacent nodes of the same name', async () => {
    await harness.importFeatures([buildNodeLine({ '@id': 1 }), buildNodeLine({ '@id': 2 }, moveNorth(10))]);

    expect(await harness.findIdsNearOrigin()).toEqual(['osm_node_1', 'osm_node_2']);
  });

  it('lists a merged node again after it is renamed', async () => {
    await harness.importFeatures([buildNodeLine(), buildAreaLine()]);

    await harness.importFeatures([buildNodeLine({ name: 'Quay Park' }), buildAreaLine()]);

    expect(await harness.findIdsNearOrigin()).toEqual(['osm_node_1', 'osm_way_1']);
  });
});

describe('importing an irregular file', () => {
  it.each([
    ['places.geojsonseq', buildNodeLine()],
    ['PT.txt', buildGeoNamesLine()],
  ])('reads %s with a byte-order mark, CRLF and blank lines', async (fileName, line) => {
    const summary = await harness.importFile(fileName, `\uFEFF${line}\r\n\r\n`);

    expect(summary).toMatchObject({ recordCount: 1, addedCount: 1 });
  });

  it('reads lines that end in a carriage return alone', async () => {
    await harness.importFile('PT.txt', `${buildGeoNamesLine({ id: '1' })}\r${buildGeoNamesLine({ id: '2' })}\r`);

    expect(await harness.findIdsNearOrigin()).toEqual(['geonames_1', 'geonames_2']);
  });

  it('rejects an empty file, which a failed export leaves', async () => {
    const result = harness.importFile('places.geojsonseq', '');

    await expect(result).rejects.toThrow('places.geojsonseq is empty');
  });

  it('reports a malformed line by its number in the file', async () => {
    const onMalformedLine = vi.fn();

    await harness.importFeatures([buildNodeLine(), '', '{"type":'], { onMalformedLine });

    expect(onMalformedLine).toHaveBeenCalledExactlyOnceWith(3, expect.stringContaining('one GeoJSON feature per line'));
  });

  it('imports the lines around a malformed one', async () => {
    await harness.importFeatures([buildNodeLine({ '@id': 1 }), '{"type":', buildNodeLine({ '@id': 2 })]);

    expect(await harness.findIdsNearOrigin()).toEqual(['osm_node_1', 'osm_node_2']);
  });

  it('reports a name that is not UTF-8', async () => {
    const onMalformedLine = vi.fn();

    await harness.importFile('PT.txt', Buffer.from(buildGeoNamesLine({ name: 'Praça' }), 'latin1'), {
      onMalformedLine,
    });

    expect(onMalformedLine).toHaveBeenCalledExactlyOnceWith(1, 'name: invalid UTF-8; save the file as UTF-8');
  });

  it('stops after 20 consecutive malformed lines', async () => {
    const result = harness.importFile('PT.txt', 'id,name\n'.repeat(100));

    await expect(result).rejects.toThrow('stopped at line 20 after 20 consecutive malformed lines');
  });

  it('stops at a line that exceeds the length limit', async () => {
    const result = harness.importFeatures([buildNodeLine(), 'x'.repeat(8_000_001)]);

    await expect(result).rejects.toThrow('line 2: longer than 8000000 characters');
  });

  it('rejects an unsupported file extension', async () => {
    const result = harness.importFile('portugal.osm.pbf', '');

    await expect(result).rejects.toThrow('unsupported file extension ".pbf"');
  });
});

import {
  buildAreaLine,
  buildFeatureLine,
  buildNodeLine,
  buildSquareRing,
  ORIGIN,
} from '../../../test/support/place-builders.js';
import { parseOpenStreetMapLine } from './parse-openstreetmap-line.js';

describe('parseOpenStreetMapLine', () => {
  it('converts a node to a place', () => {
    const line = buildNodeLine({ '@id': 42, name: 'Quay Garden', leisure: 'garden' }, { lat: 1.5, lng: 2.5 });

    expect(parseOpenStreetMapLine(line)).toEqual({
      kind: 'place',
      place: {
        id: 'osm_node_42',
        name: 'Quay Garden',
        type: 'garden',
        lat: 1.5,
        lng: 2.5,
        dataSource: 'openstreetmap',
        mergeRadiusMeters: null,
      },
    });
  });

  it.each([
    ['MultiPolygon', buildAreaLine()],
    ['Polygon', buildFeatureLine({}, { type: 'Polygon', coordinates: [buildSquareRing(ORIGIN, 0.001)] })],
  ])('gives a %s an interior point and a merge radius', (_geometryType, line) => {
    expect(parseOpenStreetMapLine(line)).toMatchObject({
      place: { lat: expect.closeTo(40, 3), lng: expect.closeTo(-40, 3), mergeRadiusMeters: expect.closeTo(250, -2) },
    });
  });

  it('reads a line without the record separator', () => {
    expect(parseOpenStreetMapLine(buildNodeLine().slice(1)).kind).toBe('place');
  });

  it.each([
    [{ name: undefined, leisure: undefined, tourism: 'viewpoint' }, 'Viewpoint', 'viewpoint'],
    [{ name: undefined, leisure: 'park', tourism: 'viewpoint' }, 'Viewpoint', 'viewpoint'],
    [{ leisure: 'park', tourism: 'viewpoint' }, 'Mill Park', 'park'],
    [{ leisure: 'garden', access: 'customers' }, 'Mill Park', 'garden'],
    [{ name: undefined, 'name:en': 'Quay Park' }, 'Quay Park', 'park'],
    [{ name: ' Quay\u0000\n Park ' }, 'Quay Park', 'park'],
    [{ name: 'Prac\u0327a' }, 'Pra\u00E7a', 'park'],
  ])('reads the tags %j as "%s", a %s', (tags, name, type) => {
    expect(parseOpenStreetMapLine(buildNodeLine(tags))).toMatchObject({ place: { name, type } });
  });

  it.each([
    [{ leisure: 'garden', access: 'private' }, 'private'],
    [{ leisure: 'garden', 'garden:type': 'residential' }, 'private'],
    [{ access: 'no' }, 'private'],
    [{ name: undefined }, 'unnamed'],
    [{ name: ' ', leisure: 'garden' }, 'unnamed'],
    [{ leisure: 'pitch' }, 'otherType'],
  ])('skips the tags %j as %s', (tags, reason) => {
    expect(parseOpenStreetMapLine(buildNodeLine(tags))).toMatchObject({ kind: 'skipped', reason });
  });

  it.each([null, { type: 'LineString', coordinates: buildSquareRing(ORIGIN, 1) }])(
    'skips the geometry %j',
    (geometry) => {
      expect(parseOpenStreetMapLine(buildFeatureLine({}, geometry))).toEqual({
        kind: 'skipped',
        reason: 'unsupportedGeometry',
      });
    },
  );

  it.each([
    ['truncated JSON', buildNodeLine().slice(0, 40), 'one GeoJSON feature per line'],
    ['a missing id', buildNodeLine({ '@id': undefined }), 'osmium export -a type,id'],
    ['a latitude of 91', buildNodeLine({}, { lat: 91, lng: 0 }), 'geometry.coordinates'],
    ['an empty ring', buildFeatureLine({}, { type: 'Polygon', coordinates: [[]] }), 'at least 4 positions'],
    ['a name of 256 characters', buildNodeLine({ name: 'a'.repeat(256) }), 'properties.name'],
    ['an unpaired surrogate', buildNodeLine({ name: 'Park \uD83C' }), 'invalid UTF-8'],
  ])('reports %s as malformed', (_description, line, expectedText) => {
    expect(parseOpenStreetMapLine(line)).toEqual({ kind: 'malformed', message: expect.stringContaining(expectedText) });
  });
});

import { buildGeoNamesLine } from '../../../test/support/place-builders.js';
import { parseGeoNamesLine } from './parse-geonames-line.js';

describe('parseGeoNamesLine', () => {
  it('converts a row to a place', () => {
    const line = buildGeoNamesLine({ id: '42', name: 'Quay Park', lat: '1.5', lng: '-2.5' });

    expect(parseGeoNamesLine(line)).toEqual({
      kind: 'place',
      place: {
        id: 'geonames_42',
        name: 'Quay Park',
        type: 'park',
        lat: 1.5,
        lng: -2.5,
        dataSource: 'geonames',
        mergeRadiusMeters: null,
      },
    });
  });

  it.each([
    ['GDN', 'garden'],
    ['OBPT', 'viewpoint'],
  ])('reads the feature code %s as a %s', (featureCode, type) => {
    expect(parseGeoNamesLine(buildGeoNamesLine({ featureCode }))).toMatchObject({ place: { type } });
  });

  it.each([
    [
      'quoted columns',
      `"${buildGeoNamesLine({ name: 'The ""Old"" Park' }).replaceAll('\t', '"\t"')}"`,
      'The "Old" Park',
    ],
    ['literal quotes', buildGeoNamesLine({ name: '"Old" and "New"' }), '"Old" and "New"'],
    ['a trailing tab', `${buildGeoNamesLine()}\t`, 'Mill Park'],
  ])('reads a row with %s', (_description, line, name) => {
    expect(parseGeoNamesLine(line)).toMatchObject({ place: { name } });
  });

  it.each([
    [{ featureCode: 'PPL' }, 'otherType'],
    [{ name: '' }, 'unnamed'],
    [{ name: 'Mill Park (historical)' }, 'historical'],
  ])('skips %j as %s', (columns, reason) => {
    expect(parseGeoNamesLine(buildGeoNamesLine(columns))).toMatchObject({ kind: 'skipped', reason });
  });

  it.each([
    ['commas for tabs', buildGeoNamesLine().replaceAll('\t', ','), 'expected 19 tab-separated columns, found 1'],
    ['an empty latitude', buildGeoNamesLine({ lat: '' }), 'latitude: '],
    ['a decimal comma', buildGeoNamesLine({ lat: '40,5' }), 'latitude: '],
    ['a longitude of 181', buildGeoNamesLine({ lng: '181' }), 'longitude: '],
    ['an id in scientific notation', buildGeoNamesLine({ id: '1.88E+06' }), 'geonameid: '],
  ])('reports %s as malformed', (_description, line, expectedText) => {
    expect(parseGeoNamesLine(line)).toEqual({ kind: 'malformed', message: expect.stringContaining(expectedText) });
  });
});

import { calculateDistanceMeters } from '../../test/support/great-circle.js';
import { readSeedPlaces } from './read-seed-places.js';

const places = readSeedPlaces();

const findDuplicates = (values: string[]) => values.filter((value, index) => values.indexOf(value) !== index);

describe('the bundled seed places', () => {
  it('have unique ids', () => {
    expect(findDuplicates(places.map(({ id }) => id))).toEqual([]);
  });

  it('name each place of a city once', () => {
    expect(findDuplicates(places.map(({ city, name }) => `${city}: ${name}`))).toEqual([]);
  });

  it('cover at least 120 cities', () => {
    expect(new Set(places.map(({ city }) => city)).size).toBeGreaterThanOrEqual(120);
  });

  it('lie within 60 km of every other place of their city', () => {
    const outliers = places.filter((place) =>
      places.some((other) => other.city === place.city && calculateDistanceMeters(place, other) > 60_000),
    );

    expect(outliers).toEqual([]);
  });
});

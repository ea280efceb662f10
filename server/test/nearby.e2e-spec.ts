import fc from 'fast-check';
import { loadSeedPlaces } from '../src/places/load-seed-places.js';
import { type NearbyQuery, type Place, PLACE_TYPES } from '../src/places/places.schemas.js';
import type { ApiClient } from './support/api-client.js';
import { calculateDistanceMeters } from './support/great-circle.js';
import { buildPlace, moveNorth, ORIGIN } from './support/place-builders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let client: ApiClient;

beforeAll(async () => {
  client = await server.signUp();
});

const storePlaces = (places: Place[]) => loadSeedPlaces(server.dataSource, places);

const findNearbyIds = async (query: Partial<NearbyQuery>) => {
  const response = await client.http.get('/nearby').query(query).expect(200);
  return response.body.map(({ id }: Place) => id);
};

describe('GET /nearby', () => {
  it('returns the fields of a place', async () => {
    await storePlaces([buildPlace({ id: 'p_81', name: 'Riverside Garden', type: 'garden', lat: 51.5, lng: -0.12 })]);

    const response = await client.http.get('/nearby?lat=51.501&lng=-0.12&radius=3000');

    expect(response.body).toEqual([
      { id: 'p_81', name: 'Riverside Garden', type: 'garden', lat: 51.5, lng: -0.12, dataSource: 'seed' },
    ]);
  });

  it('lists the nearest place first', async () => {
    await storePlaces([buildPlace({ id: 'far', ...moveNorth(900) }), buildPlace({ id: 'near', ...moveNorth(-100) })]);

    expect(await findNearbyIds(ORIGIN)).toEqual(['near', 'far']);
  });

  it.each([
    { radius: undefined, insideMeters: 2999, outsideMeters: 3001 },
    { radius: 500, insideMeters: 499, outsideMeters: 501 },
  ])('reaches $insideMeters m when radius is $radius', async ({ radius, insideMeters, outsideMeters }) => {
    await storePlaces([
      buildPlace({ id: 'inside', ...moveNorth(insideMeters) }),
      buildPlace({ id: 'outside', ...moveNorth(outsideMeters) }),
    ]);

    expect(await findNearbyIds({ ...ORIGIN, radius })).toEqual(['inside']);
  });

  it('returns at most 20 places', async () => {
    await storePlaces(Array.from({ length: 21 }, (_, index) => buildPlace({ id: `p_${index}` })));

    expect(await findNearbyIds(ORIGIN)).toHaveLength(20);
  });

  it('applies the type filter before the limit', async () => {
    const parks = Array.from({ length: 20 }, (_, index) => buildPlace({ id: `p_${index}` }));
    await storePlaces([...parks, buildPlace({ id: 'distant', type: 'viewpoint', ...moveNorth(2000) })]);

    expect(await findNearbyIds({ ...ORIGIN, type: 'viewpoint' })).toEqual(['distant']);
  });

  it('returns an empty array where there is no place', async () => {
    await storePlaces([buildPlace()]);

    expect(await findNearbyIds({ lat: 0, lng: 0 })).toEqual([]);
  });

  it.each([
    ['lng=0', 'lat'],
    ['lat=&lng=0', 'lat'],
    ['lat=90.01&lng=0', 'lat'],
    ['lat=NaN&lng=0', 'lat'],
    ['lat=38,7&lng=0', 'lat'],
    ['lat=0x10&lng=0', 'lat'],
    ['lat=1&lat=2&lng=0', 'lat'],
    ['lat=0&lng=-180.01', 'lng'],
    ['lat=0&lng=1e999', 'lng'],
    ['lat=0&lng=0&radius=0', 'radius'],
    ['lat=0&lng=0&radius=3001', 'radius'],
    ['lat=0&lng=0&type=studio', 'type'],
  ])('rejects %s with a 400 that names %s', async (query, parameterName) => {
    const response = await client.http.get(`/nearby?${query}`);

    expect(response.body).toMatchObject({ statusCode: 400, message: [expect.stringMatching(`^${parameterName}: `)] });
  });

  it('requires a bearer token', async () => {
    const response = await server.http.get('/nearby').query(ORIGIN);

    expect(response.status).toBe(401);
  });
});

describe('GET /nearby against a brute-force great-circle search', () => {
  const createRangeArbitrary = ([min, max]: readonly [number, number]) =>
    fc.noBias(fc.integer({ min: 0, max: 1e9 })).map((step) => min + ((max - min) * step) / 1e9);

  const searchByBruteForce = (places: Place[], query: NearbyQuery) =>
    places
      .filter(({ type }) => query.type === undefined || type === query.type)
      .map((place) => ({ id: place.id, distanceMeters: calculateDistanceMeters(query, place) }))
      .filter(({ distanceMeters }) => distanceMeters <= query.radius)
      .sort((first, second) => first.distanceMeters - second.distanceMeters)
      .slice(0, 20)
      .map(({ id }) => id);

  it.each([
    { region: 'a city', center: { lat: 38.7, lng: -9.1 }, lats: [38.65, 38.75], lngs: [-9.16, -9.04] },
    { region: 'latitude and longitude 0', center: { lat: 0, lng: 0 }, lats: [-0.05, 0.05], lngs: [-0.05, 0.05] },
    { region: 'the antimeridian', center: { lat: -17, lng: 180 }, lats: [-17.05, -16.95], lngs: [179.95, 180.05] },
    { region: 'the North Pole', center: { lat: 90, lng: 0 }, lats: [89.94, 90], lngs: [-180, 180] },
    { region: 'the South Pole', center: { lat: -90, lng: -180 }, lats: [-90, -89.94], lngs: [-180, 180] },
  ] as const)('gives the same places in the same order around $region', async ({ center, lats, lngs }) => {
    const lat = createRangeArbitrary(lats);
    const lng = createRangeArbitrary(lngs).map((value) => (value > 180 ? value - 360 : value));
    const type = fc.constantFrom(...PLACE_TYPES);
    const places = fc
      .sample(fc.record({ lat, lng, type }), { seed: 1, numRuns: 400 })
      .map((fields, index) => buildPlace({ ...fields, id: `p_${index}` }));
    const queryArbitrary = fc.record({
      lat,
      lng,
      radius: createRangeArbitrary([1, 3000]),
      type: fc.option(type, { nil: undefined, freq: 2 }),
    });
    await storePlaces(places);

    await fc.assert(
      fc.asyncProperty(queryArbitrary, async (query) => {
        expect(await findNearbyIds({ ...query })).toEqual(searchByBruteForce(places, query));
      }),
      { seed: 2, numRuns: 50, examples: [[{ ...center, radius: 3000, type: undefined }]] },
    );
  });
});

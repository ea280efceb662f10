import { loadSeedPlaces } from '../src/places/load-seed-places.js';
import { PlaceEntity } from '../src/places/place.entity.js';
import { buildNodeLine, buildPlace, moveNorth } from './support/place-builders.js';
import { usePlaceImportHarness } from './support/place-import-harness.js';
import { useTestServer } from './support/test-server.js';

describe('a server on a new database', () => {
  const server = useTestServer();

  it('finds the bundled places without a manual step', async () => {
    const client = await server.signUp();

    const response = await client.http.get('/nearby?lat=38.71&lng=-9.14');

    expect(response.body).toHaveLength(20);
  });
});

describe('seed places', () => {
  const harness = usePlaceImportHarness();
  const { dataSource } = harness;

  it('are not written again when unchanged', async () => {
    await loadSeedPlaces(dataSource, [buildPlace()]);
    const expectedVersions = await harness.readRowVersions();

    await loadSeedPlaces(dataSource, [buildPlace()]);

    expect(await harness.readRowVersions()).toEqual(expectedVersions);
  });

  it('keep their id when edited', async () => {
    await loadSeedPlaces(dataSource, [buildPlace({ id: 'p_1', name: 'Mil Park' })]);

    await loadSeedPlaces(dataSource, [buildPlace({ id: 'p_1', name: 'Mill Park', lat: 40.001 })]);

    expect(await harness.findPlacesNearOrigin()).toMatchObject([{ id: 'p_1', name: 'Mill Park', lat: 40.001 }]);
  });

  it('are removed when the files no longer have them, unlike imported places', async () => {
    await loadSeedPlaces(dataSource, [buildPlace({ id: 'p_1' }), buildPlace({ id: 'p_2' })]);
    await harness.importFeatures([buildNodeLine({ leisure: 'garden' })]);

    await loadSeedPlaces(dataSource, [buildPlace({ id: 'p_2' })]);

    expect(await harness.findIdsNearOrigin()).toEqual(['osm_node_1', 'p_2']);
  });

  it('load once when several instances start together', async () => {
    const places = Array.from({ length: 500 }, (_, index) =>
      buildPlace({ id: `p_${index}`, ...moveNorth(index * 100) }),
    );
    const placesByInstance = [places, places.toReversed(), places, places.toReversed()];

    await Promise.all(placesByInstance.map((instancePlaces) => loadSeedPlaces(dataSource, instancePlaces)));

    expect(await dataSource.manager.count(PlaceEntity)).toBe(500);
  });

  it('are replaced by an imported place of the same type within 1 km', async () => {
    await loadSeedPlaces(dataSource, [buildPlace()]);

    const summary = await harness.importFeatures([buildNodeLine({ name: 'Parque do Moinho' }, moveNorth(999))]);

    expect(summary.replacedSeedCount).toBe(1);
    expect(await harness.findIdsNearOrigin()).toEqual(['osm_node_1']);
  });

  it.each([
    ['beyond 1 km', buildNodeLine({}, moveNorth(1001))],
    ['of another type', buildNodeLine({ leisure: 'garden' })],
  ])('stay beside an imported place %s', async (_description, line) => {
    await loadSeedPlaces(dataSource, [buildPlace()]);

    await harness.importFeatures([line]);

    expect(await harness.findIdsNearOrigin()).toEqual(['osm_node_1', 'p_1']);
  });

  it.each([
    ['unchanged', buildPlace()],
    ['moved out of range', buildPlace(moveNorth(2000))],
    ['given a new id', buildPlace({ id: 'p_2' })],
  ])('stay replaced when the next start finds them %s', async (_description, reloadedPlace) => {
    await loadSeedPlaces(dataSource, [buildPlace()]);
    await harness.importFeatures([buildNodeLine()]);

    await loadSeedPlaces(dataSource, [reloadedPlace]);

    expect(await harness.findIdsNearOrigin()).toEqual(['osm_node_1']);
  });
});

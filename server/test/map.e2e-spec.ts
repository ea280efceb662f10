import type { ApiClient } from './support/api-client.js';
import { freezeClock } from './support/clock.js';
import { useTestServer } from './support/test-server.js';

const VIEWPORT = { colorScheme: 'light', zoom: 14, north: 38.72, south: 38.7, east: -9.12, west: -9.16 };

const server = useTestServer();
let client: ApiClient;

beforeAll(async () => {
  client = await server.signUp();
});

describe('a server without a map key', () => {
  it('reports the provider "none"', async () => {
    const response = await client.http.get('/map/attribution').query(VIEWPORT);

    expect(response).toMatchObject({ status: 200, body: { provider: 'none', copyright: '' } });
  });

  it('answers a tile request with a 404 that names the setting', async () => {
    const response = await client.http.get('/map/tiles/light/0/0/0');

    expect(response.body).toMatchObject({ statusCode: 404, message: 'no map tiles: GOOGLE_MAPS_API_KEY is not set' });
  });
});

describe('map request validation', () => {
  it.each([
    'sepia/0/0/0',
    'light/23/0/0',
    'light/2/4/0',
    'light/2/0/4',
    'light/2/-1/0',
    'light/1.5/0/0',
    'light/z/0/0',
  ])('rejects the tile %s', async (tilePath) => {
    const response = await client.http.get(`/map/tiles/${tilePath}`);

    expect(response.status).toBe(400);
  });

  it.each([{ north: 91 }, { north: 38 }, { west: '' }, { zoom: 23 }, { colorScheme: undefined }])(
    'rejects a viewport with %o',
    async (overrides) => {
      const response = await client.http.get('/map/attribution').query({ ...VIEWPORT, ...overrides });

      expect(response.status).toBe(400);
    },
  );

  it.each(['/map/tiles/light/0/0/0', '/map/attribution'])('requires a bearer token for %s', async (path) => {
    const response = await server.http.get(path);

    expect(response.status).toBe(401);
  });
});

describe('after a user has made 600 map requests in a minute', () => {
  let limitedClient: ApiClient;

  beforeEach(async () => {
    freezeClock();
    limitedClient = await server.signUp();
    for (let requestIndex = 0; requestIndex < 600; requestIndex += 1) {
      await limitedClient.http.get('/map/attribution').query(VIEWPORT).expect(200);
    }
  });

  it('refuses that user with a 429 and Retry-After', async () => {
    const response = await limitedClient.http.get('/map/tiles/light/0/0/0');

    expect(response).toMatchObject({ status: 429, headers: { 'retry-after': '60' } });
  });

  it('serves another user at the same address', async () => {
    const response = await client.http.get('/map/attribution').query(VIEWPORT);

    expect(response.status).toBe(200);
  });
});

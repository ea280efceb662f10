import type { GoogleApiOptions } from '../src/map/google/google-api-client.js';
import { GoogleTileSource } from '../src/map/google/google-tile-source.js';
import type { ApiClient } from './support/api-client.js';
import { freezeClock } from './support/clock.js';
import {
  createErrorResponder,
  createJsonResponder,
  MOCK_API_KEY,
  MockMapTilesApi,
} from './support/mock-map-tiles-api.js';
import { useTestServer } from './support/test-server.js';

const VIEWPORT = { colorScheme: 'light', zoom: 14.2, north: 38.72, south: 38.7, east: -9.12, west: -9.16 };

let google: MockMapTilesApi;
let options: GoogleApiOptions;
let tileSource: GoogleTileSource;
let client: ApiClient;

// Delegation gives each test a source without sessions or backoff, on one server.
const server = useTestServer({
  tileSource: {
    getTile: (address) => tileSource.getTile(address),
    getAttribution: (viewport) => tileSource.getAttribution(viewport),
  },
});

beforeAll(async () => {
  client = await server.signUp();
});

beforeEach(async () => {
  google = new MockMapTilesApi();
  options = { apiKey: MOCK_API_KEY, baseUrl: await google.start() };
  tileSource = new GoogleTileSource(options);
});

afterEach(() => google.stop());

const requestTile = (colorScheme = 'light') => client.http.get(`/map/tiles/${colorScheme}/3/4/5`);
const requestAttribution = () => client.http.get('/map/attribution').query(VIEWPORT);

describe('a relayed tile', () => {
  it("has Google's bytes for the same z, x and y", async () => {
    const response = await requestTile();

    expect(response.body.toString()).toBe('image of /v1/2dtiles/3/4/5');
  });

  it("has Google's content type and cache headers", async () => {
    const response = await requestTile();

    expect(response.headers).toMatchObject({
      'content-type': 'image/png',
      'cache-control': 'private, max-age=3600',
      etag: '"v1"',
    });
  });

  it("omits Google's other headers", async () => {
    const response = await requestTile();

    expect(response.headers).not.toHaveProperty('set-cookie');
  });

  it('is a 304 when the client has the same ETag', async () => {
    const response = await requestTile().set('If-None-Match', '"v1"');

    expect(response.status).toBe(304);
  });
});

describe('the relayed attribution', () => {
  it("has Google's copyright line", async () => {
    const response = await requestAttribution();

    expect(response.body).toEqual({ provider: 'google', copyright: 'Map data ©2027 Google' });
  });

  it('is requested for the viewport at a whole zoom level', async () => {
    await requestAttribution();

    expect(google.requests.at(-1)?.query).toMatchObject({
      zoom: '14',
      north: '38.72',
      south: '38.7',
      east: '-9.12',
      west: '-9.16',
    });
  });
});

describe('the session token', () => {
  it('is shared by concurrent and later requests', async () => {
    await Promise.all([requestTile(), requestTile(), requestAttribution()]);
    await requestTile();

    expect(google.listSessionRequests()).toHaveLength(1);
  });

  it('is created for each colour scheme with its own style', async () => {
    await requestTile('light');
    await requestTile('dark');

    expect(google.listSessionRequests().map(({ body }) => JSON.stringify(body))).toEqual([
      expect.stringContaining('#EDE8DC'),
      expect.stringContaining('#1C1D21'),
    ]);
  });

  it('is renewed shortly before its stated expiry', async () => {
    vi.setSystemTime('2020-03-01T12:00:00Z');
    await requestTile();
    vi.setSystemTime('2020-03-15T11:30:00Z');

    await requestTile();

    expect(google.requests.at(-1)?.query.session).toBe('session-2');
  });

  it('is renewed once, without a failed tile, when Google expires it early', async () => {
    await requestTile();
    google.expireSessions();

    const responses = await Promise.all([requestTile(), requestTile(), requestTile()]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(google.listSessionRequests()).toHaveLength(2);
  });

  it('is requested again after createSession failed', async () => {
    google.forcedResponder = createErrorResponder(500, 'backendError');
    await requestTile();
    google.forcedResponder = undefined;

    const response = await requestTile();

    expect(response.status).toBe(200);
  });
});

describe('an upstream failure', () => {
  it.each([
    [401, 'unauthorized', 502],
    [401, 'expired', 502],
    [403, 'forbidden', 502],
    [500, 'backendError', 502],
    [403, 'quotaExceeded', 503],
    [403, 'rateLimitExceeded', 503],
    [429, 'unknown', 503],
    [404, 'notFound', 404],
  ])("turns Google's %i %s into a %i", async (googleStatus, reason, expectedStatus) => {
    await requestTile();
    google.forcedResponder = createErrorResponder(googleStatus, reason);

    const responses = await Promise.all([requestTile(), requestAttribution()]);

    expect(responses.map(({ status }) => status)).toEqual([expectedStatus, expectedStatus]);
  });

  it.each<[string, MockMapTilesApi['forcedResponder']]>([
    ['networkError', (response) => response.destroy()],
    ['invalidResponse', createJsonResponder(200, {})],
    ['unknown', (response) => response.writeHead(502, { 'Content-Type': 'text/html' }).end('<h1>Bad Gateway</h1>')],
  ])('is a 502 with the reason %s', async (reason, responder) => {
    google.forcedResponder = responder;

    const response = await requestTile();

    expect(response.body).toMatchObject({ statusCode: 502, message: expect.stringContaining(`reason ${reason}`) });
  });

  it('is a 502 when Google never responds', async () => {
    tileSource = new GoogleTileSource({ ...options, timeoutMs: 50 });
    google.forcedResponder = vi.fn();

    const response = await requestTile();

    expect(response.body).toMatchObject({ statusCode: 502, message: expect.stringContaining('reason timeout') });
  });

  it('does not reveal the key', async () => {
    google.forcedResponder = createErrorResponder(403, 'forbidden');

    const response = await requestTile();

    expect(response.text).not.toContain(MOCK_API_KEY);
  });

  it('pauses requests to Google after a quota error', async () => {
    freezeClock();
    google.forcedResponder = createErrorResponder(403, 'quotaExceeded');
    await requestTile();

    const response = await requestTile();

    expect(response.status).toBe(503);
    expect(google.requests).toHaveLength(1);
  });
});

import { type ApiClient, signUp } from './support/api-client.js';
import { getArchivePath } from './support/archives.js';
import { buildSpot } from './support/builders.js';
import { createUploadedPhoto } from './support/photos.js';
import { startServerProcess } from './support/server-process.js';
import { lockTable } from './support/table-lock.js';
import { useTestEnvironment } from './support/test-environment.js';

const environment = useTestEnvironment();
let client: ApiClient;
let archivePath: string;
let output: string;

const failPushOfSpot = async () => {
  const lock = await lockTable(environment.databaseUrl, 'spots');
  await Promise.all([
    client.http
      .post('/sync')
      .send({ changes: { spots: [buildSpot({ lat: 38.714612 })] } })
      .expect(500),
    lock.waitForBlockedWrite().then(lock.terminateOtherConnections),
  ]);
  await lock.release();
};

const parseLogEntries = () =>
  output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

beforeAll(async () => {
  const server = await startServerProcess(environment);
  try {
    client = await signUp(server.url, environment, { password: 'burnt sienna' });
    await client.http.get('/nearby').query({ lat: 38.714612, lng: -9.159345 });
    await client.http.get('/map/tiles/light/20/497609/401770');
    await client.http.post('/sync').type('json').send('{"lat": 38.714612,}');
    await createUploadedPhoto(client);
    archivePath = getArchivePath(await client.exportAccount());
    await client.http.get(archivePath);
    await failPushOfSpot();
  } finally {
    await server.stop();
  }
  output = server.getOutput();
});

describe("the server's log", () => {
  it('has a JSON line with the method, route and status of each request', () => {
    expect(parseLogEntries()).toContainEqual(
      expect.objectContaining({
        req: { id: expect.any(Number), method: 'GET' },
        res: { statusCode: 200, route: '/account/archives/:token' },
      }),
    );
  });

  it('has the cause of a 500', () => {
    expect(parseLogEntries()).toContainEqual(
      expect.objectContaining({ err: expect.objectContaining({ type: 'QueryFailedError' }) }),
    );
  });

  it.each([
    ['bearer token', () => client.token],
    ['archive token', () => archivePath],
    ['sign-in code', () => new RegExp(`\\b${environment.getLatestCode(client.user.email)}\\b`)],
    ['password', () => 'burnt sienna'],
    ['coordinate', () => '38.714612'],
    ['tile coordinate', () => '497609/401770'],
  ])('has no %s', (_title, getSecret) => {
    expect(output).not.toMatch(getSecret());
  });
});

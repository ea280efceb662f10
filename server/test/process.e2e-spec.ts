import { ApiClient, signUp } from './support/api-client.js';
import { buildChanges, buildPhoto, buildSession, EMPTY_CHANGES } from './support/builders.js';
import { buildJpeg } from './support/images.js';
import { createPendingPhoto, createUploadedPhoto } from './support/photos.js';
import { countStatuses, createWrongCode } from './support/requests.js';
import { type ServerProcess, startServerProcess } from './support/server-process.js';
import { lockTable } from './support/table-lock.js';
import { useTestEnvironment } from './support/test-environment.js';
import { TEST_TIMEOUT_MS } from './support/timeout.js';

const environment = useTestEnvironment();
let server: ServerProcess;
let client: ApiClient;

beforeAll(async () => {
  server = await startServerProcess(environment);
});
beforeEach(async () => {
  client = await signUp(server.url, environment);
});
afterAll(() => server.stop());

const restartServer = async () => {
  server = await startServerProcess(environment);
  client = new ApiClient(server.url, client);
};

/** Kills the server while `request` is writing to the photos table, then starts a new one. */
const killServerDuring = async (request: Promise<unknown>) => {
  const lock = await lockTable(environment.databaseUrl, 'photos');
  await Promise.all([expect(request).rejects.toThrow(), lock.waitForBlockedWrite().then(() => server.stop('SIGKILL'))]);
  await lock.release();
  await restartServer();
};

describe('SIGKILL', () => {
  it('during a push keeps every acknowledged record and no part of the interrupted push', async () => {
    const acknowledgedChanges = buildChanges(client.user.id);
    await client.pushChanges(acknowledgedChanges);
    const changes = { sessions: [buildSession()], photos: [buildPhoto()] };

    await killServerDuring(client.http.post('/sync').send({ changes }));

    expect((await client.pullChanges()).changes).toEqual(acknowledgedChanges);
  });

  it('during a push leaves one copy of each record after the retry', async () => {
    const changes = buildChanges(client.user.id);
    await killServerDuring(client.http.post('/sync').send({ changes }));

    await client.pushChanges(changes);

    expect((await client.pullChanges()).changes).toEqual(changes);
  });

  it('during an upload keeps every acknowledged photo', async () => {
    const acknowledgedPhoto = await createUploadedPhoto(client);
    const photo = await createPendingPhoto(client);

    await killServerDuring(client.uploadPhoto(photo.id, await buildJpeg()));

    await client.downloadPhoto(acknowledgedPhoto.id).expect(200);
  });

  it('during an upload leaves one stored photo after the retry', async () => {
    const photo = await createPendingPhoto(client);
    const bytes = await buildJpeg();
    await killServerDuring(client.uploadPhoto(photo.id, bytes));

    const { storageKey } = (await client.uploadPhoto(photo.id, bytes)).body;

    expect(await environment.listObjectKeys(photo.id)).toEqual([
      `${storageKey}/full.jpg`,
      `${storageKey}/thumbnail.jpg`,
    ]);
  });

  it('does not restore the attempts of a code', async () => {
    const { email } = client.user;
    await client.http.post('/auth/code').send({ email }).expect(204);
    const code = environment.getLatestCode(email);
    await countStatuses(5, () => client.http.post('/auth/verify').send({ email, code: createWrongCode(code) }));

    await server.stop('SIGKILL');
    await restartServer();

    await client.http.post('/auth/verify').send({ email, code }).expect(401);
  });
});

describe('SIGTERM', () => {
  it('lets a push in flight finish before the process exits', async () => {
    const photo = buildPhoto();
    const lock = await lockTable(environment.databaseUrl, 'photos');
    const push = client.pushChanges({ photos: [photo] });
    await lock.waitForBlockedWrite();

    const exit = server.stop('SIGTERM');
    await vi.waitFor(() => expect(client.http.get('/health')).rejects.toThrow(), TEST_TIMEOUT_MS);
    await Promise.all([lock.release(), push, exit]);

    await restartServer();
    expect((await client.pullChanges()).changes).toEqual({ ...EMPTY_CHANGES, photos: [photo] });
  });
});

import { ObjectStorage } from '../src/storage/object-storage.js';
import { generateEmail } from './support/api-client.js';
import { buildChanges, EMPTY_CHANGES } from './support/builders.js';
import { buildJpeg } from './support/images.js';
import { createPendingPhoto, createUploadedPhoto } from './support/photos.js';
import { countStatuses } from './support/requests.js';
import { lockTable } from './support/table-lock.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

describe('when the database connections drop', () => {
  const dropConnectionsDuring = async <T>(request: Promise<T>) => {
    const lock = await lockTable(server.environment.databaseUrl, 'photos');
    const [response] = await Promise.all([request, lock.waitForBlockedWrite().then(lock.terminateOtherConnections)]);
    await lock.release();
    return response;
  };

  it('a push gets a 500 and stores nothing', async () => {
    const client = await server.signUp();

    const response = await dropConnectionsDuring(
      client.http.post('/sync').send({ changes: buildChanges(client.user.id) }),
    );

    expect(response.status).toBe(500);
    expect((await client.pullChanges()).changes).toEqual(EMPTY_CHANGES);
  });

  it('the retry of a push stores each record once', async () => {
    const client = await server.signUp();
    const changes = buildChanges(client.user.id);
    await dropConnectionsDuring(client.http.post('/sync').send({ changes }));

    await client.pushChanges(changes);

    expect((await client.pullChanges()).changes).toEqual(changes);
  });

  it('the retry of an upload stores one photo', async () => {
    const client = await server.signUp();
    const photo = await createPendingPhoto(client);
    const bytes = await buildJpeg();
    await dropConnectionsDuring(client.uploadPhoto(photo.id, bytes).expect(500));

    await client.uploadPhoto(photo.id, bytes).expect(200);

    expect(await server.environment.listObjectKeys(photo.id)).toHaveLength(2);
  });
});

describe('when storage fails', () => {
  const failNextCall = (method: 'putObject' | 'getObject') =>
    vi.spyOn(server.app.get(ObjectStorage), method).mockRejectedValueOnce(new Error('EIO'));

  it('an upload gets a 500 and sets no storageKey', async () => {
    const client = await server.signUp();
    const photo = await createPendingPhoto(client);
    failNextCall('putObject');

    await client.uploadPhoto(photo.id, await buildJpeg()).expect(500);

    expect((await client.pullChanges()).changes.photos).toMatchObject([{ storageKey: null }]);
  });

  it('the retry of an upload stores one photo', async () => {
    const client = await server.signUp();
    const photo = await createPendingPhoto(client);
    const bytes = await buildJpeg();
    failNextCall('putObject');
    await client.uploadPhoto(photo.id, bytes);

    const { storageKey } = (await client.uploadPhoto(photo.id, bytes)).body;

    expect(await server.environment.listObjectKeys(photo.id)).toEqual([
      `${storageKey}/full.jpg`,
      `${storageKey}/thumbnail.jpg`,
    ]);
  });

  it('a download gets a 500, which the app retries, and not a 404', async () => {
    const client = await server.signUp();
    const photo = await createUploadedPhoto(client);
    failNextCall('getObject');

    await client.downloadPhoto(photo.id).expect(500);
  });
});

describe('when SMTP fails', () => {
  const { smtpServer } = server.environment;
  const requestCode = (email: string) => server.http.post('/auth/code').send({ email });

  afterEach(() => {
    smtpServer.isRejecting = false;
  });

  it('a code request gets a 503', async () => {
    smtpServer.isRejecting = true;

    await requestCode(generateEmail()).expect(503);
  });

  it('the failed requests do not count towards the hourly limit', async () => {
    const email = generateEmail();
    smtpServer.isRejecting = true;
    await countStatuses(5, () => requestCode(email));

    smtpServer.isRejecting = false;

    await requestCode(email).expect(204);
  });

  it('the code that was delivered before stays valid', async () => {
    const email = generateEmail();
    await requestCode(email);
    smtpServer.isRejecting = true;

    await requestCode(email);

    await server.http
      .post('/auth/verify')
      .send({ email, code: server.environment.getLatestCode(email) })
      .expect(200);
  });
});

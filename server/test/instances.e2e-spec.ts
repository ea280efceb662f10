import supertest from 'supertest';
import { ApiClient, generateEmail } from './support/api-client.js';
import { buildSession } from './support/builders.js';
import { buildJpeg } from './support/images.js';
import { createPendingPhoto } from './support/photos.js';
import { countStatuses, createWrongCode } from './support/requests.js';
import { type ServerProcess, startServerProcess } from './support/server-process.js';
import { useTestServer } from './support/test-server.js';

const firstInstance = useTestServer();
const { environment } = firstInstance;
let secondInstance: ServerProcess;

beforeAll(async () => {
  secondInstance = await startServerProcess(environment);
});
afterAll(() => secondInstance.stop());

/** Round-robin, as a load balancer distributes requests. */
const selectUrl = (requestIndex: number) => (requestIndex % 2 === 0 ? firstInstance.url : secondInstance.url);

describe('two instances on one database', () => {
  it('share the five attempts of a code', async () => {
    const email = generateEmail();
    await firstInstance.http.post('/auth/code').send({ email });
    const code = environment.getLatestCode(email);

    await countStatuses(5, (index) =>
      supertest(selectUrl(index))
        .post('/auth/verify')
        .send({ email, code: createWrongCode(code) }),
    );

    await firstInstance.http.post('/auth/verify').send({ email, code }).expect(401);
  });

  it('share the five codes an hour of an address', async () => {
    const email = generateEmail();

    const statusCounts = await countStatuses(10, (index) =>
      supertest(selectUrl(index)).post('/auth/code').send({ email }),
    );

    expect(statusCounts).toEqual({ 204: 5, 429: 5 });
  });

  it('both reject a token that one of them revoked', async () => {
    const client = await firstInstance.signUp();
    await client.pullChanges();

    await new ApiClient(secondInstance.url, client).http.post('/auth/sign-out');

    await client.http.get('/sync').expect(401);
  });

  it('keep the latest of concurrent edits to a record', async () => {
    const client = await firstInstance.signUp();
    const session = buildSession();
    const edits = Array.from({ length: 10 }, (_, index) => ({
      ...session,
      title: `Edit ${index}`,
      updatedAt: `2024-06-01T00:00:0${index}.000Z`,
    }));

    await Promise.all(
      edits
        .toReversed()
        .map((edit, index) => new ApiClient(selectUrl(index), client).pushChanges({ sessions: [edit] })),
    );

    expect((await client.pullChanges()).changes.sessions).toMatchObject([{ title: 'Edit 9' }]);
  });

  it('store one photo when both receive its upload', async () => {
    const client = await firstInstance.signUp();
    const photo = await createPendingPhoto(client);
    const bytes = await buildJpeg();

    const statusCounts = await countStatuses(4, (index) =>
      new ApiClient(selectUrl(index), client).uploadPhoto(photo.id, bytes),
    );

    expect(statusCounts).toEqual({ 200: 4 });
    expect(await environment.listObjectKeys(photo.id)).toHaveLength(2);
  });
});

import { AccountDeletionService } from '../src/account/account-deletion.service.js';
import { ObjectStorage } from '../src/storage/object-storage.js';
import type { ApiClient } from './support/api-client.js';
import { buildChanges, EMPTY_CHANGES } from './support/builders.js';
import { advanceClock } from './support/clock.js';
import { findTablesContaining } from './support/database-contents.js';
import { createUploadedPhoto } from './support/photos.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let client: ApiClient;

const runPurge = () => {
  advanceClock({ hours: 1 });
  return server.app.get(AccountDeletionService).purgeDeletedAccounts();
};

/** Returns the tables and object keys that still refer to the user. */
const findUserData = async ({ user }: ApiClient) => [
  ...(await findTablesContaining(server.dataSource, user.id)),
  ...(await findTablesContaining(server.dataSource, user.email)),
  ...(await server.environment.listObjectKeys(user.id)),
];

beforeEach(async () => {
  client = await server.signUp({ password: 'burnt sienna' });
  await client.pushChanges(buildChanges(client.user.id));
  await createUploadedPhoto(client);
  await client.exportAccount();
});

describe('DELETE /account', () => {
  it('signs out every device at once', async () => {
    const tablet = await server.signUp({ email: client.user.email });

    await client.http.delete('/account').expect(204);

    await client.http.get('/sync').expect(401);
    await tablet.http.get('/sync').expect(401);
  });

  it('invalidates the password', async () => {
    await client.http.delete('/account');

    await server.http.post('/auth/password').send({ email: client.user.email, password: 'burnt sienna' }).expect(401);
  });

  it('lets the same address create a new, empty account', async () => {
    await client.http.delete('/account');

    const newAccount = await server.signUp({ email: client.user.email });

    expect(newAccount.user.id).not.toBe(client.user.id);
    expect((await newAccount.pullChanges()).changes).toEqual(EMPTY_CHANGES);
  });
});

describe('the account purge', () => {
  it('leaves no row or file of the user', async () => {
    await server.http.post('/auth/code').send({ email: client.user.email });
    await client.http.delete('/account');

    await runPurge();

    expect(await findUserData(client)).toEqual([]);
  });

  it('leaves a later request able to tell the deletion from a revoked token', async () => {
    await client.http.delete('/account');

    await runPurge();

    const response = await client.http.get('/sync');
    expect(response.body).toMatchObject({ statusCode: 401, errorCode: 'accountDeleted' });
  });

  it('keeps the new account of the same address', async () => {
    await client.http.delete('/account');
    const newAccount = await server.signUp({ email: client.user.email });
    const photo = await createUploadedPhoto(newAccount);

    await runPurge();

    await newAccount.downloadPhoto(photo.id).expect(200);
  });

  it('survives a restart', async () => {
    await client.http.delete('/account');
    await server.stop();
    await server.start();

    await runPurge();

    expect(await findUserData(client)).toEqual([]);
  });

  it('retries at the next run after a storage failure', async () => {
    await client.http.delete('/account');
    const deleteObjects = vi.spyOn(server.app.get(ObjectStorage), 'deleteObjects').mockRejectedValue(new Error('EIO'));
    await runPurge();
    deleteObjects.mockRestore();

    await runPurge();

    expect(await findUserData(client)).toEqual([]);
  });
});

import { PhotoPurgeService } from '../src/photos/photo-purge.service.js';
import { ObjectStorage } from '../src/storage/object-storage.js';
import type { Photo } from '../src/sync/records/photo.schema.js';
import type { Session } from '../src/sync/records/session.schema.js';
import type { ApiClient } from './support/api-client.js';
import { buildSession } from './support/builders.js';
import { advanceClock } from './support/clock.js';
import { createUploadedPhoto } from './support/photos.js';
import { useTestServer } from './support/test-server.js';

const DELETION = { deleted: true, updatedAt: '2024-06-01T00:00:00.000Z' };

const server = useTestServer();
let client: ApiClient;
let session: Session;
let photo: Photo;

beforeEach(async () => {
  client = await server.signUp();
  session = buildSession();
  await client.pushChanges({ sessions: [session] });
  photo = await createUploadedPhoto(client, { sessionId: session.id });
});

const runPurge = () => server.app.get(PhotoPurgeService).purgeDeletedPhotos();
const countFiles = async () => (await server.environment.listObjectKeys(client.user.id)).length;

describe('the photo purge', () => {
  it.each([
    { days: 29, expectedFileCount: 2 },
    { days: 30, expectedFileCount: 0 },
  ])('leaves $expectedFileCount files $days days after a photo was deleted', async ({ days, expectedFileCount }) => {
    await client.pushChanges({ photos: [{ ...photo, ...DELETION }] });
    advanceClock({ days });

    await runPurge();

    expect(await countFiles()).toBe(expectedFileCount);
  });

  it.each([
    { days: 29, expectedFileCount: 2 },
    { days: 30, expectedFileCount: 0 },
  ])('leaves $expectedFileCount files $days days after a session was deleted', async ({ days, expectedFileCount }) => {
    await client.pushChanges({ sessions: [{ ...session, ...DELETION }] });
    advanceClock({ days });

    await runPurge();

    expect(await countFiles()).toBe(expectedFileCount);
  });

  it('sends the cleared storageKey to devices without changing updatedAt', async () => {
    await client.pushChanges({ photos: [{ ...photo, ...DELETION }] });
    const { cursor } = await client.pullChanges();
    advanceClock({ days: 30 });

    await runPurge();

    expect((await client.pullChanges(cursor)).changes.photos).toEqual([{ ...photo, ...DELETION, storageKey: null }]);
  });

  it('keeps a photo whose deletion was undone', async () => {
    await client.pushChanges({ photos: [{ ...photo, ...DELETION }] });
    await client.pushChanges({ photos: [{ ...photo, updatedAt: '2024-06-01T00:00:05.000Z' }] });
    advanceClock({ days: 30 });

    await runPurge();

    expect(await countFiles()).toBe(2);
  });

  it('keeps a photo when another user deletes records with the same ids', async () => {
    const otherUser = await server.signUp();
    await otherUser.pushChanges({ sessions: [{ ...session, ...DELETION }] });
    await createUploadedPhoto(otherUser, { ...photo, ...DELETION });
    advanceClock({ days: 30 });

    await runPurge();

    expect(await countFiles()).toBe(2);
  });

  it('retries at the next run after a storage failure', async () => {
    await client.pushChanges({ photos: [{ ...photo, ...DELETION }] });
    advanceClock({ days: 30 });
    const deleteObjects = vi.spyOn(server.app.get(ObjectStorage), 'deleteObjects').mockRejectedValue(new Error('EIO'));
    await runPurge();
    deleteObjects.mockRestore();

    await runPurge();

    expect(await countFiles()).toBe(0);
  });
});

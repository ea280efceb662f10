import JSZip from 'jszip';
import type { AccountExport } from '../src/account/account.schemas.js';
import { PhotoArchiveService } from '../src/account/photo-archive.service.js';
import { ObjectStorage } from '../src/storage/object-storage.js';
import type { ApiClient } from './support/api-client.js';
import { getArchivePath } from './support/archives.js';
import { buildChanges, buildSession } from './support/builders.js';
import { advanceClock } from './support/clock.js';
import { findTablesContaining } from './support/database-contents.js';
import { createPendingPhoto, createUploadedPhoto } from './support/photos.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let client: ApiClient;

beforeEach(async () => {
  client = await server.signUp();
});

const downloadArchive = (accountExport: AccountExport) =>
  server.http.get(getArchivePath(accountExport)).responseType('blob');

const readArchive = async (accountExport: AccountExport) =>
  JSZip.loadAsync((await downloadArchive(accountExport)).body, { checkCRC32: true });

describe('POST /account/export', () => {
  it("holds every record of its owner and nobody else's", async () => {
    const changes = buildChanges(client.user.id);
    await client.pushChanges(changes);
    const otherUser = await server.signUp();
    await otherUser.pushChanges(buildChanges(otherUser.user.id));

    const accountExport = await client.exportAccount();

    expect(accountExport).toEqual({
      exportedAt: expect.any(String),
      user: { ...client.user, profile: changes.profile },
      records: changes,
      archives: [],
    });
  });

  it('describes a link under PUBLIC_URL that lasts a day', async () => {
    const photo = await createUploadedPhoto(client);
    const { body: bytes } = await client.downloadPhoto(photo.id);
    vi.setSystemTime('2024-06-01T12:00:00.000Z');

    const { archives } = await client.exportAccount();

    expect(archives).toEqual([
      {
        url: expect.stringContaining('https://api.pochade.example/account/archives/'),
        expiresAt: '2024-06-02T12:00:00.000Z',
        photoCount: 1,
        byteCount: bytes.length,
      },
    ]);
  });
});

describe('an archive link', () => {
  it('downloads a named ZIP file without a bearer token', async () => {
    await createUploadedPhoto(client);

    const response = await downloadArchive(await client.exportAccount());

    expect(response.headers).toMatchObject({
      'content-type': 'application/zip',
      'content-disposition': 'attachment; filename="pochade-photos.zip"',
    });
  });

  it("holds every photo of its owner and nobody else's", async () => {
    const mayPhoto = await createUploadedPhoto(client, { takenAt: '2024-05-01T10:00:00.000Z' });
    const aprilPhoto = await createUploadedPhoto(client, { takenAt: '2024-04-01T10:00:00.000Z' });
    await createUploadedPhoto(await server.signUp(), { id: mayPhoto.id, takenAt: '2024-03-01T10:00:00.000Z' });

    const zip = await readArchive(await client.exportAccount());

    expect(Object.keys(zip.files)).toEqual([`2024-04-01_${aprilPhoto.id}.jpg`, `2024-05-01_${mayPhoto.id}.jpg`]);
  });

  it('holds the bytes of the full image', async () => {
    const photo = await createUploadedPhoto(client, { takenAt: '2024-05-01T10:00:00.000Z' });
    const { body: expectedBytes } = await client.downloadPhoto(photo.id);

    const zip = await readArchive(await client.exportAccount());

    expect(await zip.file(`2024-05-01_${photo.id}.jpg`)?.async('nodebuffer')).toEqual(expectedBytes);
  });

  it('is not created for photos that are deleted, in a deleted session or not uploaded', async () => {
    const deletedSession = buildSession({ deleted: true });
    await client.pushChanges({ sessions: [deletedSession] });
    await createUploadedPhoto(client, { sessionId: deletedSession.id });
    await createUploadedPhoto(client, { deleted: true });
    await createPendingPhoto(client);

    const { archives } = await client.exportAccount();

    expect(archives).toEqual([]);
  });

  it('responds 404 after a day', async () => {
    await createUploadedPhoto(client);
    const accountExport = await client.exportAccount();

    advanceClock({ days: 1 });

    await downloadArchive(accountExport).expect(404);
  });

  it('is removed from the database once it has expired', async () => {
    await createUploadedPhoto(client);
    await client.exportAccount();
    advanceClock({ days: 1 });

    await server.app.get(PhotoArchiveService).deleteExpiredLinks();

    expect(await findTablesContaining(server.dataSource, client.user.id)).not.toContain('photo_archives');
  });

  it('responds 404 once the account is deleted', async () => {
    await createUploadedPhoto(client);
    const accountExport = await client.exportAccount();

    await client.http.delete('/account');

    await downloadArchive(accountExport).expect(404);
  });

  it('aborts the download when storage fails, so that a partial file does not look complete', async () => {
    await createUploadedPhoto(client);
    const url = `${server.url}${getArchivePath(await client.exportAccount())}`;
    vi.spyOn(server.app.get(ObjectStorage), 'getObject').mockRejectedValue(new Error('EIO'));

    const download = fetch(url).then((response) => response.arrayBuffer());

    await expect(download).rejects.toThrow();
  });
});

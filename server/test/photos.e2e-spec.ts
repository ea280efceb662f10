import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Photo } from '../src/sync/records/photo.schema.js';
import type { ApiClient } from './support/api-client.js';
import { buildImage, buildJpeg } from './support/images.js';
import { createPendingPhoto } from './support/photos.js';
import { useTestServer } from './support/test-server.js';

const GPS_XMP = '<x:xmpmeta xmlns:x="adobe:ns:meta/"><GPSLatitude>38,42.4N</GPSLatitude></x:xmpmeta>';

const server = useTestServer();
let client: ApiClient;
let photo: Photo;

beforeEach(async () => {
  client = await server.signUp();
  photo = await createPendingPhoto(client);
});

const downloadImage = async (size: string) => sharp((await client.downloadPhoto(photo.id, size).expect(200)).body);

describe('POST /photos', () => {
  it.each([
    { size: 'full', width: 2048, height: 1536 },
    { size: 'thumbnail', width: 512, height: 384 },
  ])('stores a $size image of $width x $height', async ({ size, width, height }) => {
    await client.uploadPhoto(photo.id, await buildJpeg(2048, 1536));

    expect(await (await downloadImage(size)).metadata()).toMatchObject({ format: 'jpeg', width, height });
  });

  it('never enlarges a small image', async () => {
    await client.uploadPhoto(photo.id, await buildJpeg(300, 200));

    expect(await (await downloadImage('thumbnail')).metadata()).toMatchObject({ width: 300, height: 200 });
  });

  it('stores an image with EXIF orientation 6 upright', async () => {
    await client.uploadPhoto(photo.id, await buildImage(2048, 1536).withMetadata({ orientation: 6 }).jpeg().toBuffer());

    expect(await (await downloadImage('full')).metadata()).toMatchObject({ width: 1536, height: 2048 });
  });

  it.each(['full', 'thumbnail'])('removes GPS tags from the %s image', async (size) => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 25/1' } };

    await client.uploadPhoto(photo.id, await buildImage().withExif(exif).withXmp(GPS_XMP).jpeg().toBuffer());

    const metadata = await (await downloadImage(size)).metadata();
    expect([metadata.exif, metadata.xmp]).toEqual([undefined, undefined]);
  });

  it.each(['srgb', 'p3'])('keeps the colours of an image with the %s profile within 3 of 255', async (profile) => {
    await client.uploadPhoto(photo.id, await buildImage().withIccProfile(profile).jpeg({ quality: 100 }).toBuffer());

    const pixels = await (await downloadImage('full')).raw().toBuffer();
    const channelErrors = [200, 80, 40].map((expected, index) => Math.abs(pixels.readUInt8(index) - expected));
    expect(Math.max(...channelErrors)).toBeLessThanOrEqual(3);
  });

  it('sends the storageKey to other devices without changing updatedAt', async () => {
    const { cursor } = await client.pullChanges();

    const response = await client.uploadPhoto(photo.id, await buildJpeg());

    expect((await client.pullChanges(cursor)).changes.photos).toEqual([
      { ...photo, storageKey: response.body.storageKey },
    ]);
  });

  it('keeps the storageKey when the record is edited later', async () => {
    const response = await client.uploadPhoto(photo.id, await buildJpeg());

    await client.pushChanges({ photos: [{ ...photo, inPortfolio: true, updatedAt: '2024-06-01T00:00:00.000Z' }] });

    expect((await client.pullChanges()).changes.photos).toMatchObject([
      { inPortfolio: true, storageKey: response.body.storageKey },
    ]);
  });

  it('returns the same storageKey and stores nothing more when repeated', async () => {
    const bytes = await buildJpeg();
    const { storageKey } = (await client.uploadPhoto(photo.id, bytes)).body;

    await client.uploadPhoto(photo.id, bytes).expect(200, { storageKey });

    expect(await server.environment.listObjectKeys(photo.id)).toEqual([
      `${storageKey}/full.jpg`,
      `${storageKey}/thumbnail.jpg`,
    ]);
  });

  it("never changes a stored photo's bytes", async () => {
    await client.uploadPhoto(photo.id, await buildJpeg(300, 200));

    await client.uploadPhoto(photo.id, await buildJpeg(100, 100));

    expect(await (await downloadImage('full')).metadata()).toMatchObject({ width: 300, height: 200 });
  });

  it('stores one photo from concurrent uploads of different bytes', async () => {
    const images = await Promise.all([buildJpeg(300, 200), buildJpeg(300, 200), buildJpeg(200, 300)]);

    const responses = await Promise.all(images.map((bytes) => client.uploadPhoto(photo.id, bytes).expect(200)));

    expect(new Set(responses.map(({ body }) => body.storageKey)).size).toBe(1);
    expect(await server.environment.listObjectKeys(photo.id)).toHaveLength(2);
  });

  it.each([
    ['a truncated JPEG', async () => (await buildJpeg(2048, 1536)).subarray(0, -200), 400, 'truncated'],
    ['text', async () => Buffer.from('not an image'), 400, 'corrupt JPEG'],
    ['an empty body', async () => Buffer.alloc(0), 400, 'empty'],
    ['a renamed PNG', () => buildImage().png().toBuffer(), 415, 'format png'],
    ['a long edge of 2049 px', () => buildJpeg(100, 2049), 400, 'long edge 2049'],
    ['a body over 10 MB', async () => Buffer.alloc(10 * 1024 * 1024 + 1), 413, 'limit is 10485760 bytes'],
  ])('rejects %s, names the cause and stores nothing', async (_title, buildBody, statusCode, cause) => {
    const response = await client.uploadPhoto(photo.id, await buildBody());

    expect(response.body).toMatchObject({ statusCode, message: expect.stringContaining(cause) });
    expect(await server.environment.listObjectKeys(photo.id)).toEqual([]);
  });

  it('rejects another Content-Type', async () => {
    await client.http.post('/photos').query({ photoId: photo.id }).send({ uri: 'file:///photo.jpg' }).expect(415);
  });

  it('rejects a photoId that is not a UUID and names the field', async () => {
    const response = await client.uploadPhoto('../photo', await buildJpeg());

    expect(response.body).toMatchObject({ statusCode: 400, message: [expect.stringMatching(/^photoId: /)] });
  });

  it('responds 404 until the record is pushed', async () => {
    await client.uploadPhoto(randomUUID(), await buildJpeg()).expect(404);
  });

  it("responds 404 for another user's photo and stores nothing", async () => {
    const otherUser = await server.signUp();

    await otherUser.uploadPhoto(photo.id, await buildJpeg()).expect(404);

    expect(await server.environment.listObjectKeys(photo.id)).toEqual([]);
  });
});

describe('GET /photos/{photoId}', () => {
  it('marks the image as private and immutable', async () => {
    await client.uploadPhoto(photo.id, await buildJpeg());

    const response = await client.downloadPhoto(photo.id);

    expect(response.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'private, max-age=31536000, immutable',
    });
  });

  it('responds with a 404 that has no cache lifetime before the upload', async () => {
    const response = await client.downloadPhoto(photo.id).expect(404);

    expect(response.headers).not.toHaveProperty('cache-control');
  });

  it("responds 404 for another user's photo, even after pushing a record with its id and storageKey", async () => {
    const { storageKey } = (await client.uploadPhoto(photo.id, await buildJpeg())).body;
    const otherUser = await server.signUp();
    await otherUser.pushChanges({ photos: [{ ...photo, storageKey }] });

    await otherUser.downloadPhoto(photo.id).expect(404);
  });

  it('rejects an unknown size and names the field', async () => {
    const response = await client.downloadPhoto(photo.id, 'medium');

    expect(response.body).toMatchObject({ statusCode: 400, message: [expect.stringMatching(/^size: /)] });
  });
});

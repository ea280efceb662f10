import { ThrottlerGuard } from '@nestjs/throttler';
import type { ApiClient } from './support/api-client.js';
import { buildPhoto, buildSession, buildSpot, EMPTY_CHANGES } from './support/builders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const pushSessionsWithPhotos = (client: ApiClient, sessionCount: number) => {
  const sessions = Array.from({ length: sessionCount }, () => buildSession());
  return client.pushChanges({ sessions, photos: sessions.map(({ id }) => buildPhoto({ sessionId: id })) });
};

describe('GET /sync', () => {
  it('returns nothing for a new account', async () => {
    const client = await server.signUp();

    expect(await client.pullChanges()).toEqual({ changes: EMPTY_CHANGES, cursor: 0, hasMore: false });
  });

  it('returns only the records changed after the cursor, tombstones included', async () => {
    const client = await server.signUp();
    const spot = buildSpot();
    await client.pushChanges({ sessions: [buildSession()], spots: [spot, buildSpot()] });
    const { cursor } = await client.pullChanges();
    const tombstone = { ...spot, deleted: true, updatedAt: '2024-06-01T00:00:00.000Z' };
    await client.pushChanges({ spots: [tombstone] });

    const result = await client.pullChanges(cursor);

    expect(result.changes).toEqual({ ...EMPTY_CHANGES, spots: [tombstone] });
  });

  it('returns pages of 1,000 records across record types', async () => {
    const client = await server.signUp();
    for (let pushIndex = 0; pushIndex < 3; pushIndex++) {
      await pushSessionsWithPhotos(client, 220);
    }

    const firstPage = await client.pullChanges();
    const secondPage = await client.pullChanges(firstPage.cursor);

    const summaries = [firstPage, secondPage].map(({ changes, hasMore }) => ({
      sessionCount: changes.sessions.length,
      photoCount: changes.photos.length,
      hasMore,
    }));
    expect(summaries).toEqual([
      { sessionCount: 560, photoCount: 440, hasMore: true },
      { sessionCount: 100, photoCount: 220, hasMore: false },
    ]);
  });

  it("moves a cursor that is ahead of the server's revision back to it", async () => {
    const client = await server.signUp();
    await client.pushChanges({ sessions: [buildSession()] });

    const result = await client.pullChanges(Number.MAX_SAFE_INTEGER);

    expect(result).toEqual({ changes: EMPTY_CHANGES, cursor: 1, hasMore: false });
  });

  it('loses none of 1,000 records from four concurrent writers while a reader polls', async () => {
    // When commits are slow, the reader polls often enough to reach the rate limit.
    vi.spyOn(ThrottlerGuard.prototype, 'canActivate').mockResolvedValue(true);
    const client = await server.signUp();
    const pulledIds = new Set<string>();
    let cursor = 0;
    let activeWriterCount = 4;
    const writeRecords = async () => {
      for (let pushIndex = 0; pushIndex < 125; pushIndex++) {
        await pushSessionsWithPhotos(client, 1);
      }
    };
    const pullPage = async () => {
      const page = await client.pullChanges(cursor);
      [...page.changes.sessions, ...page.changes.photos].forEach(({ id }) => pulledIds.add(id));
      cursor = page.cursor;
    };
    const pollUntilWritersFinish = async () => {
      while (activeWriterCount > 0) {
        await pullPage();
      }
      await pullPage();
    };

    const writers = Array.from({ length: activeWriterCount }, () => writeRecords().finally(() => activeWriterCount--));
    await Promise.all([...writers, pollUntilWritersFinish()]);

    expect(pulledIds.size).toBe(1000);
  });
});

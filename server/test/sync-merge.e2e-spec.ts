import { buildChanges, buildPhoto, buildSession, EMPTY_CHANGES } from './support/builders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

describe('POST /sync', () => {
  it('stores every record type without changing a field', async () => {
    const client = await server.signUp();
    const changes = buildChanges(client.user.id);

    await client.pushChanges(changes);

    expect((await client.pullChanges()).changes).toEqual(changes);
  });

  it('returns no record when every record is accepted', async () => {
    const client = await server.signUp();

    const result = await client.pushChanges(buildChanges(client.user.id));

    expect(result).toEqual({ changes: EMPTY_CHANGES, rejected: [] });
  });

  it('replaces a record with a version that is one millisecond later', async () => {
    const client = await server.signUp();
    const session = buildSession({ updatedAt: '2024-05-01T11:00:00.000Z' });
    await client.pushChanges({ sessions: [session] });
    const editedSession = { ...session, title: null, themes: [], updatedAt: '2024-05-01T11:00:00.001Z' };

    await client.pushChanges({ sessions: [editedSession] });

    expect((await client.pullChanges()).changes.sessions).toEqual([editedSession]);
  });

  it.each([
    ['an earlier', '2024-05-01T10:59:59.999Z'],
    ['the same', '2024-05-01T11:00:00.000Z'],
  ])('keeps and returns the stored version when the pushed one has %s updatedAt', async (_title, updatedAt) => {
    const client = await server.signUp();
    const session = buildSession({ updatedAt: '2024-05-01T11:00:00.000Z' });
    await client.pushChanges({ sessions: [session] });

    const result = await client.pushChanges({ sessions: [{ ...session, title: 'Stale edit', updatedAt }] });

    expect(result.changes.sessions).toEqual([session]);
  });

  it("clamps a future updatedAt to the server's clock and returns the record", async () => {
    const client = await server.signUp();
    vi.setSystemTime('2024-06-01T12:00:00.000Z');
    const session = buildSession({ updatedAt: '2099-01-01T00:00:00.000Z' });

    const result = await client.pushChanges({ sessions: [session] });

    expect(result.changes.sessions).toEqual([{ ...session, updatedAt: '2024-06-01T12:00:00.000Z' }]);
  });

  it('lets an edit win ten minutes after a push from a device whose clock says 2099', async () => {
    const client = await server.signUp();
    const session = buildSession({ updatedAt: '2099-01-01T00:00:00.000Z' });
    vi.setSystemTime('2024-06-01T12:00:00.000Z');
    await client.pushChanges({ sessions: [session] });
    vi.setSystemTime('2024-06-01T12:10:00.000Z');

    await client.pushChanges({
      sessions: [{ ...session, title: 'Later edit', updatedAt: '2024-06-01T12:10:00.000Z' }],
    });

    expect((await client.pullChanges()).changes.sessions).toMatchObject([{ title: 'Later edit' }]);
  });

  it('keeps a session deleted when its unchanged copy is pushed 100 days later', async () => {
    const client = await server.signUp();
    const session = buildSession({ updatedAt: '2024-05-01T11:00:00.000Z' });
    vi.setSystemTime('2024-06-01T12:00:00.000Z');
    await client.pushChanges({ sessions: [{ ...session, deleted: true, updatedAt: '2024-06-01T12:00:00.000Z' }] });
    vi.setSystemTime('2024-09-09T12:00:00.000Z');

    const result = await client.pushChanges({ sessions: [session] });

    expect(result.changes.sessions).toMatchObject([{ id: session.id, deleted: true }]);
  });

  it('gives other devices nothing new when a push is repeated', async () => {
    const client = await server.signUp();
    const changes = buildChanges(client.user.id);
    await client.pushChanges(changes);
    const { cursor } = await client.pullChanges();

    await client.pushChanges(changes);

    expect((await client.pullChanges(cursor)).changes).toEqual(EMPTY_CHANGES);
  });

  it('ignores a pushed storageKey', async () => {
    const client = await server.signUp();

    await client.pushChanges({ photos: [buildPhoto({ storageKey: 'photos/other' })] });

    expect((await client.pullChanges()).changes.photos).toMatchObject([{ storageKey: null }]);
  });

  it('strips unknown keys', async () => {
    const client = await server.signUp();
    const session = buildSession();

    await client.pushChanges({ sessions: [{ ...session, revision: 0, isPending: true }] });

    expect((await client.pullChanges()).changes.sessions).toEqual([session]);
  });

  it.each([`it's "wet"; --`, '{a,b} \\ NULL', 'NULL', ':userId $1 :...ids', '<b>水彩</b> 🎨', ' line\r\nbreak '])(
    'stores the text %j unchanged',
    async (text) => {
      const client = await server.signUp();
      const session = buildSession({ title: text, notes: text, themes: [text] });

      await client.pushChanges({ sessions: [session] });

      expect((await client.pullChanges()).changes.sessions).toEqual([session]);
    },
  );
});

describe('two users', () => {
  it("cannot pull each other's records", async () => {
    const [owner, otherUser] = await Promise.all([server.signUp(), server.signUp()]);
    await owner.pushChanges(buildChanges(owner.user.id));
    const otherChanges = buildChanges(otherUser.user.id);
    await otherUser.pushChanges(otherChanges);

    const result = await otherUser.pullChanges();

    expect(result.changes).toEqual(otherChanges);
  });

  it("cannot overwrite each other's records by pushing the same id", async () => {
    const [owner, otherUser] = await Promise.all([server.signUp(), server.signUp()]);
    const session = buildSession();
    await owner.pushChanges({ sessions: [session] });

    await otherUser.pushChanges({
      sessions: [{ ...session, userId: owner.user.id, deleted: true, updatedAt: '2024-06-01T00:00:00.000Z' }],
    });

    expect((await owner.pullChanges()).changes.sessions).toEqual([session]);
  });

  it("cannot read each other's records by pushing an older version", async () => {
    const [owner, otherUser] = await Promise.all([server.signUp(), server.signUp()]);
    const session = buildSession();
    await owner.pushChanges({ sessions: [session] });

    const result = await otherUser.pushChanges({ sessions: [{ ...session, updatedAt: '2020-01-01T00:00:00.000Z' }] });

    expect(result.changes).toEqual(EMPTY_CHANGES);
  });
});

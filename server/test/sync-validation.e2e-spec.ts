import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { RECORD_TYPES } from '../src/sync/sync.schemas.js';
import {
  buildAchievement,
  buildChanges,
  buildCollection,
  buildCompletion,
  buildGoal,
  buildPhoto,
  buildProfile,
  buildSession,
  buildSpot,
  EMPTY_CHANGES,
} from './support/builders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

describe('a malformed request', () => {
  it.each([
    [{}, 'changes'],
    [{ changes: [] }, 'changes'],
    [{ changes: { sessions: {} } }, 'changes.sessions'],
    [{ changes: { profile: [] } }, 'changes.profile'],
  ])('with the body %j gets a 400 that names %s', async (body, field) => {
    const client = await server.signUp();

    const response = await client.http.post('/sync').send(body);

    expect(response.body).toMatchObject({ statusCode: 400, message: [expect.stringContaining(`${field}: `)] });
  });

  it('with truncated JSON gets a 400', async () => {
    const client = await server.signUp();

    await client.http.post('/sync').type('json').send('{"changes":').expect(400);
  });

  it('with more than 500 records gets a 400 and stores nothing', async () => {
    const client = await server.signUp();
    const changes = { sessions: Array.from({ length: 500 }, () => buildSession()), spots: [buildSpot()] };

    const response = await client.http.post('/sync').send({ changes });

    expect(response.body).toMatchObject({ statusCode: 400, message: ['changes: has more than 500 records'] });
    expect((await client.pullChanges()).changes).toEqual(EMPTY_CHANGES);
  });

  it.each(['-1', '1.5', 'yesterday'])('with since=%s gets a 400 that names the field', async (since) => {
    const client = await server.signUp();

    const response = await client.http.get('/sync').query({ since });

    expect(response.body).toMatchObject({ statusCode: 400, message: [expect.stringMatching(/^since: /)] });
  });
});

describe('an invalid record', () => {
  it.each([
    ['sessions', 'title', buildSession({ title: 'x'.repeat(81) })],
    ['sessions', 'notes', buildSession({ notes: 'wet\0paper' })],
    ['sessions', 'themes.0', buildSession({ themes: ['\0'] })],
    ['sessions', 'palette.0', buildSession({ palette: ['ochre'] })],
    ['sessions', 'durationMin', buildSession({ durationMin: 721 })],
    ['sessions', 'pausedSeconds', buildSession({ pausedSeconds: 2 ** 31 })],
    ['sessions', 'endedAt', buildSession({ endedAt: '2024-05-01T09:00:00.000Z' })],
    ['sessions', 'updatedAt', buildSession({ updatedAt: '2024-02-30T00:00:00.000Z' })],
    ['sessions', 'id', buildSession({ id: 'session-1' })],
    ['photos', 'sessionOrder', buildPhoto({ sessionOrder: 'a'.repeat(1025) })],
    ['spots', 'lat', buildSpot({ lat: 91 })],
    ['goals', 'target', buildGoal({ target: 101 })],
    ['goals', 'endsOn', buildGoal({ endsOn: '0000-01-01' })],
    ['collections', 'name', buildCollection({ name: '' })],
    ['completions', 'sessionId', buildCompletion({ sessionId: randomUUID() })],
    ['achievements', 'id', buildAchievement({ id: 'First Session' })],
  ])('in %s is rejected with a reason that names %s', async (recordType, field, record) => {
    const client = await server.signUp();

    const { rejected } = await client.pushChanges({ [recordType]: [record] });

    expect(rejected).toEqual([{ recordType, id: record.id, reason: expect.stringContaining(`${field}: `) }]);
    expect((await client.pullChanges()).changes).toEqual(EMPTY_CHANGES);
  });

  it('gets a short reason for an array far past its limit', async () => {
    const client = await server.signUp();
    const themes = Array.from({ length: 100_000 }, () => '');

    const { rejected } = await client.pushChanges({ sessions: [buildSession({ themes })] });

    expect(rejected[0]?.reason.length).toBeLessThan(1000);
  });

  it('does not block the other records of its push', async () => {
    const client = await server.signUp();
    const session = buildSession();

    await client.pushChanges({ sessions: [null, buildSession({ notes: '\0' }), session, {}] });

    expect((await client.pullChanges()).changes.sessions).toEqual([session]);
  });

  it('is reported for the second occurrence of an id, in either case', async () => {
    const client = await server.signUp();
    const session = buildSession({ id: 'aaaaaaaa-0000-4000-8000-000000000000' });
    const duplicate = buildSession({ id: 'AAAAAAAA-0000-4000-8000-000000000000', title: 'Duplicate' });

    const { rejected } = await client.pushChanges({ sessions: [session, duplicate] });

    expect(rejected).toMatchObject([{ id: duplicate.id, reason: 'id: duplicates an earlier record in this push' }]);
    expect((await client.pullChanges()).changes.sessions).toEqual([session]);
  });

  it("is reported for a profile with another user's id", async () => {
    const [client, otherUser] = await Promise.all([server.signUp(), server.signUp()]);

    const { rejected } = await client.pushChanges({ profile: buildProfile(otherUser.user.id) });

    expect(rejected).toMatchObject([{ recordType: 'profile', reason: expect.stringMatching(/^id: /) }]);
    expect((await otherUser.pullChanges()).changes.profile).toBeNull();
  });

  it('never fails the request, whichever field has an unexpected value', async () => {
    const client = await server.signUp();
    const edgeValues = [
      '\0',
      '\ud83c',
      '0000-01-01T00:00:00Z',
      '9999-12-31T23:59:59.999999999Z',
      '9999-12-31',
      2 ** 31,
      5e-324,
      null,
      [null],
    ];
    const pushValueInEveryField = async (value: unknown) => {
      const buildVariants = (recordType: (typeof RECORD_TYPES)[number]) => {
        const buildRecord = () => ({ ...[buildChanges(client.user.id)[recordType]].flat()[0] });
        return Object.keys(buildRecord()).map((field) => ({ ...buildRecord(), [field]: value }));
      };
      const changes = Object.fromEntries(RECORD_TYPES.map((recordType) => [recordType, buildVariants(recordType)]));
      const response = await client.http.post('/sync').send({ changes: { ...changes, profile: null } });
      expect(response.status).toBe(200);
    };

    await fc.assert(fc.asyncProperty(fc.jsonValue({ stringUnit: 'binary', maxDepth: 1 }), pushValueInEveryField), {
      seed: 1,
      numRuns: 50,
      examples: edgeValues.map((value): [unknown] => [value]),
    });
  });
});

describe('a valid push', () => {
  it('can hold 500 records with the longest text in four-byte characters', async () => {
    const client = await server.signUp();
    const sessions = Array.from({ length: 500 }, () =>
      buildSession({ title: '🎨'.repeat(40), notes: '🎨'.repeat(1000) }),
    );

    await client.pushChanges({ sessions });

    expect((await client.pullChanges()).changes.sessions).toEqual(sessions);
  });

  it('can hold text that a length limit cut in the middle of an emoji', async () => {
    const client = await server.signUp();

    await client.pushChanges({ sessions: [buildSession({ title: 'Harbour \ud83c' })] });

    expect((await client.pullChanges()).changes.sessions).toMatchObject([{ title: 'Harbour \ufffd' }]);
  });
});

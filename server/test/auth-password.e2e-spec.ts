import { generateEmail } from './support/api-client.js';
import { countStatuses } from './support/requests.js';
import { useTestServer } from './support/test-server.js';

const PASSWORD = 'burnt sienna';

const server = useTestServer();

const signInWithPassword = (email: string, password: string) =>
  server.http.post('/auth/password').send({ email, password });

describe('POST /auth/password', () => {
  it('signs in with the password that was set at sign-up', async () => {
    const { user } = await server.signUp({ password: PASSWORD });

    const response = await signInWithPassword(user.email, PASSWORD);

    expect(response.body).toMatchObject({ token: expect.any(String), user: { id: user.id, hasPassword: true } });
  });

  it('treats composed and decomposed accents as the same password', async () => {
    const { user } = await server.signUp({ password: 'aguarela \u00e9 boa' });

    await signInWithPassword(user.email, 'aguarela e\u0301 boa').expect(200);
  });

  it.each([
    ['a wrong password', async () => (await server.signUp({ password: 'raw umber' })).user.email],
    ['an account without a password', async () => (await server.signUp()).user.email],
    ['an unknown address', async () => generateEmail()],
  ])('gives the same 401 for %s', async (_title, createEmail) => {
    const response = await signInWithPassword(await createEmail(), PASSWORD);

    expect(response.body).toEqual({
      statusCode: 401,
      error: 'Unauthorized',
      message: 'email or password is incorrect',
    });
  });

  it('allows an address twenty wrong passwords a day', async () => {
    const { user } = await server.signUp({ password: PASSWORD });

    const statusCounts = await countStatuses(23, () => signInWithPassword(user.email, 'raw umber'));

    expect(statusCounts).toEqual({ 401: 20, 429: 3 });
  });

  it('does not count a correct password towards the limit', async () => {
    const { user } = await server.signUp({ password: PASSWORD });
    await countStatuses(19, () => signInWithPassword(user.email, 'raw umber'));

    await signInWithPassword(user.email, PASSWORD);

    await signInWithPassword(user.email, PASSWORD).expect(200);
  });
});

describe('setting a password with a code', () => {
  it.each([7, 129])('rejects %i characters and names the field', async (length) => {
    const body = { email: generateEmail(), code: '123456', password: 'x'.repeat(length) };

    const response = await server.http.post('/auth/verify').send(body);

    expect(response.body).toMatchObject({ statusCode: 400, message: [expect.stringMatching(/^password: /)] });
  });

  it('stores an argon2id hash', async () => {
    const { user } = await server.signUp({ password: PASSWORD });

    const rows = await server.dataSource.query('SELECT "passwordHash" FROM users WHERE id = $1', [user.id]);

    expect(rows).toEqual([{ passwordHash: expect.stringMatching(/^\$argon2id\$/) }]);
  });

  it('replaces the previous password', async () => {
    const { user } = await server.signUp({ password: PASSWORD });

    await server.signUp({ email: user.email, password: 'raw umber' });

    await signInWithPassword(user.email, PASSWORD).expect(401);
    await signInWithPassword(user.email, 'raw umber').expect(200);
  });

  it("revokes the account's other tokens", async () => {
    const oldDevice = await server.signUp();

    const newDevice = await server.signUp({ email: oldDevice.user.email, password: PASSWORD });

    await oldDevice.http.get('/sync').expect(401);
    await newDevice.http.get('/sync').expect(200);
  });

  it('changes nothing when the code is wrong', async () => {
    const { user } = await server.signUp({ password: PASSWORD });

    await server.http
      .post('/auth/verify')
      .send({ email: user.email, code: '000000', password: 'raw umber' })
      .expect(401);

    await signInWithPassword(user.email, PASSWORD).expect(200);
  });

  it('keeps the password when a later code comes without one', async () => {
    const { user } = await server.signUp({ password: PASSWORD });

    await server.signUp({ email: user.email });

    await signInWithPassword(user.email, PASSWORD).expect(200);
  });
});

import { AttemptLimitService } from '../src/auth/attempt-limit.service.js';
import { SignInCodeService } from '../src/auth/sign-in-code.service.js';
import { generateEmail } from './support/api-client.js';
import { buildProfile } from './support/builders.js';
import { advanceClock } from './support/clock.js';
import { findTablesContaining } from './support/database-contents.js';
import { countStatuses, createWrongCode } from './support/requests.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const requestCode = (email: string) => server.http.post('/auth/code').send({ email });
const verifyCode = (email: string, code: string) => server.http.post('/auth/verify').send({ email, code });

const issueCode = async (email = generateEmail()) => {
  await requestCode(email).expect(204);
  return { email, code: server.environment.getLatestCode(email) };
};

describe('POST /auth/code', () => {
  it('e-mails a six-digit code', async () => {
    const email = generateEmail();

    await requestCode(email);

    expect(server.environment.smtpServer.findMessages(email)).toMatchObject([
      { subject: expect.stringMatching(/^\d{6} is your Pochade code$/) },
    ]);
  });

  it('responds the same for a known and an unknown address', async () => {
    const { user } = await server.signUp();

    const responses = [await requestCode(user.email), await requestCode(generateEmail())];

    expect(responses).toMatchObject([
      { status: 204, text: '' },
      { status: 204, text: '' },
    ]);
  });

  it.each(['', 'ines', 'ines@example.com\r\nBcc: rui@example.com', 'ines@example.com, rui@example.com'])(
    'rejects the address %j and names the field',
    async (email) => {
      const response = await requestCode(email);

      expect(response.body).toMatchObject({ statusCode: 400, message: ['email: Invalid email address'] });
    },
  );

  it('sends an address at most five codes an hour', async () => {
    const email = generateEmail();

    const statusCounts = await countStatuses(8, () => requestCode(email));

    expect(statusCounts).toEqual({ 204: 5, 429: 3 });
    expect(server.environment.smtpServer.findMessages(email)).toHaveLength(5);
  });

  it('sends codes again an hour after the limit was reached', async () => {
    const email = generateEmail();
    await countStatuses(5, () => requestCode(email));

    advanceClock({ hours: 1 });

    await requestCode(email).expect(204);
  });
});

describe('POST /auth/verify', () => {
  it('creates an account for a new address', async () => {
    const { email, code } = await issueCode();

    const response = await verifyCode(email, code);

    expect(response.body).toEqual({
      token: expect.any(String),
      user: {
        id: expect.any(String),
        email,
        createdAt: expect.any(String),
        premiumUntil: null,
        hasPassword: false,
        profile: null,
      },
    });
  });

  it('returns the profile to a second device, which then skips onboarding', async () => {
    const firstDevice = await server.signUp();
    const profile = buildProfile(firstDevice.user.id);
    await firstDevice.pushChanges({ profile });

    const secondDevice = await server.signUp({ email: firstDevice.user.email });

    expect(secondDevice.user).toEqual({ ...firstDevice.user, profile });
  });

  it("ignores the address's case and outer spaces", async () => {
    await requestCode(' Ines.Costa@Example.com ');
    const code = server.environment.getLatestCode('ines.costa@example.com');

    const response = await verifyCode('INES.COSTA@example.com', code);

    expect(response.body.user.email).toBe('ines.costa@example.com');
  });

  it.each([' ', '\u00a0', '-'])('accepts a code pasted with %j in the middle', async (separator) => {
    const { email, code } = await issueCode();

    await verifyCode(email, `${code.slice(0, 3)}${separator}${code.slice(3)}`).expect(200);
  });

  it('rejects a wrong code and creates no account', async () => {
    const { email, code } = await issueCode();

    await verifyCode(email, createWrongCode(code)).expect(401);

    expect(await findTablesContaining(server.dataSource, email)).not.toContain('users');
  });

  it("rejects another address's code", async () => {
    const { code } = await issueCode();

    await verifyCode(generateEmail(), code).expect(401);
  });

  it.each([
    { minutes: 9, expectedStatus: 200 },
    { minutes: 10, expectedStatus: 401 },
  ])('responds $expectedStatus after $minutes minutes', async ({ minutes, expectedStatus }) => {
    const { email, code } = await issueCode();

    advanceClock({ minutes });

    await verifyCode(email, code).expect(expectedStatus);
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const { email, code } = await issueCode();

    const statusCounts = await countStatuses(4, () => verifyCode(email, code));

    expect(statusCounts).toEqual({ 200: 1, 401: 3 });
  });

  it.each([
    { wrongCount: 4, expectedStatus: 200 },
    { wrongCount: 5, expectedStatus: 401 },
  ])(
    'responds $expectedStatus to the right code after $wrongCount wrong ones',
    async ({ wrongCount, expectedStatus }) => {
      const { email, code } = await issueCode();

      await countStatuses(wrongCount, () => verifyCode(email, createWrongCode(code)));

      await verifyCode(email, code).expect(expectedStatus);
    },
  );

  it('allows an address twenty wrong codes a day', async () => {
    const { email, code } = await issueCode();

    const statusCounts = await countStatuses(23, () => verifyCode(email, createWrongCode(code)));

    expect(statusCounts).toEqual({ 401: 20, 429: 3 });
  });

  it('accepts codes again a day after the limit was reached', async () => {
    const email = generateEmail();
    await countStatuses(20, () => verifyCode(email, '000000'));

    advanceClock({ days: 1 });

    const { code } = await issueCode(email);
    await verifyCode(email, code).expect(200);
  });
});

describe('stored codes', () => {
  it('are argon2id hashes', async () => {
    const { email } = await issueCode();

    const rows = await server.dataSource.query('SELECT "codeHash" FROM sign_in_codes WHERE email = $1', [email]);

    expect(rows).toEqual([{ codeHash: expect.stringMatching(/^\$argon2id\$/) }]);
  });

  it('leave no row for an address that never signed in, once they expire', async () => {
    const { email } = await issueCode();
    advanceClock({ hours: 1 });

    await server.app.get(SignInCodeService).deleteExpiredCodes();
    await server.app.get(AttemptLimitService).deleteExpiredAttempts();

    expect(await findTablesContaining(server.dataSource, email)).toEqual([]);
  });
});

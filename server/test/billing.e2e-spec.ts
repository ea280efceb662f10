import { FakeReceiptVerifier } from '../dev/FakeReceiptVerifier.js';
import type { ApiClient } from './support/api-client.js';
import { buildProfile } from './support/builders.js';
import { useTestServer } from './support/test-server.js';

const PREMIUM_UNTIL = '2099-01-01T00:00:00.000Z';
const RECEIPT = `fake:yearly:${PREMIUM_UNTIL}`;
const FREE_ENTITLEMENT = { plan: 'free', premiumUntil: null, source: null };

const submitReceipt = (client: ApiClient, receipt: string) => client.http.post('/billing/receipts').send({ receipt });
const getEntitlement = async (client: ApiClient) => (await client.http.get('/billing/entitlement')).body;

describe('the production server', () => {
  const server = useTestServer();

  it('grants nothing for a fake receipt', async () => {
    const client = await server.signUp();

    await submitReceipt(client, RECEIPT).expect(422);

    expect(await getEntitlement(client)).toEqual(FREE_ENTITLEMENT);
  });

  it('grants nothing for premiumUntil in a sync push', async () => {
    const client = await server.signUp();

    await client.pushChanges({ profile: { ...buildProfile(client.user.id), premiumUntil: PREMIUM_UNTIL } });

    expect(await getEntitlement(client)).toEqual(FREE_ENTITLEMENT);
  });
});

describe('a server with FakeReceiptVerifier', () => {
  const server = useTestServer({ receiptVerifier: new FakeReceiptVerifier() });

  it('grants premium for a verified receipt', async () => {
    const client = await server.signUp();

    const response = await submitReceipt(client, RECEIPT);

    expect(response.body).toEqual({ plan: 'premium', premiumUntil: PREMIUM_UNTIL, source: 'fake' });
  });

  it('grants nothing to other users', async () => {
    const [buyer, otherUser] = await Promise.all([server.signUp(), server.signUp()]);

    await submitReceipt(buyer, RECEIPT);

    expect(await getEntitlement(otherUser)).toEqual(FREE_ENTITLEMENT);
  });

  it('returns premiumUntil to a second device at sign-in', async () => {
    const client = await server.signUp();
    await submitReceipt(client, RECEIPT);

    const secondDevice = await server.signUp({ email: client.user.email });

    expect(secondDevice.user.premiumUntil).toBe(PREMIUM_UNTIL);
  });

  it('ends premium at premiumUntil', async () => {
    const client = await server.signUp();
    await submitReceipt(client, RECEIPT);

    vi.setSystemTime(PREMIUM_UNTIL);

    expect(await getEntitlement(client)).toMatchObject({ plan: 'free' });
  });

  it('ends premium for a receipt whose expiry is past', async () => {
    const client = await server.signUp();
    await submitReceipt(client, RECEIPT);

    const response = await submitReceipt(client, 'fake:yearly:2020-01-01T00:00:00.000Z');

    expect(response.body).toMatchObject({ plan: 'free' });
  });

  it.each(['receipt', 'fake:yearly:tomorrow'])(
    'keeps the entitlement after the invalid receipt %j',
    async (receipt) => {
      const client = await server.signUp();
      await submitReceipt(client, RECEIPT);

      await submitReceipt(client, receipt).expect(422);

      expect(await getEntitlement(client)).toMatchObject({ plan: 'premium' });
    },
  );
});

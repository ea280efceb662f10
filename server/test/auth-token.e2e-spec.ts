import openApiDocument from '../openapi.json' with { type: 'json' };
import { findTablesContaining } from './support/database-contents.js';
import { useTestServer } from './support/test-server.js';

const PUBLIC_PATHS = ['/health', '/auth/code', '/auth/verify', '/auth/password', '/account/archives/{token}'];

const protectedRoutes = Object.entries(openApiDocument.paths)
  .filter(([path]) => !PUBLIC_PATHS.includes(path))
  .flatMap(([path, operations]) => Object.keys(operations).map((method) => ({ method: method.toUpperCase(), path })));

const server = useTestServer();

describe('bearer tokens', () => {
  it.each(protectedRoutes)('are required by $method $path', async ({ method, path }) => {
    const response = await fetch(`${server.url}${path}`, { method });

    expect(response.status).toBe(401);
  });

  it('are rejected when the server did not issue them', async () => {
    await server.http.get('/sync').auth('unknown-token', { type: 'bearer' }).expect(401);
  });

  it('are not stored in plain text', async () => {
    const { token } = await server.signUp();

    expect(await findTablesContaining(server.dataSource, token)).toEqual([]);
  });
});

describe('POST /auth/sign-out', () => {
  it("revokes the request's token", async () => {
    const client = await server.signUp();

    await client.http.post('/auth/sign-out').expect(204);

    await client.http.get('/sync').expect(401);
  });

  it("keeps the account's other devices signed in", async () => {
    const phone = await server.signUp();
    const tablet = await server.signUp({ email: phone.user.email });

    await tablet.http.post('/auth/sign-out');

    await phone.http.get('/sync').expect(200);
  });
});

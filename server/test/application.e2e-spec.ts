import { SchedulerRegistry } from '@nestjs/schedule';
import { freezeClock } from './support/clock.js';
import { countStatuses } from './support/requests.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

describe('GET /health', () => {
  it('responds 200 while PostgreSQL is reachable', async () => {
    await server.http.get('/health').expect(200, { status: 'ok' });
  });

  it('responds 503 when a query fails', async () => {
    vi.spyOn(server.dataSource, 'query').mockRejectedValue(new Error('ECONNREFUSED'));

    await server.http.get('/health').expect(503);
  });
});

describe('the application', () => {
  it('sends security headers', async () => {
    const response = await server.http.get('/health');

    expect(response.headers).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
  });

  it('allows no cross-origin request', async () => {
    const response = await server.http.get('/health').set('Origin', 'https://other.example');

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('limits an IP address to 120 requests a minute on an auth route, whatever X-Forwarded-For says', async () => {
    freezeClock();

    const statusCounts = await countStatuses(125, (index) =>
      server.http.post('/auth/password').set('X-Forwarded-For', `203.0.113.${index}`).send({}),
    );

    expect(statusCounts).toEqual({ 400: 120, 429: 5 });
  });

  it('schedules the purge and expiry jobs', () => {
    const jobNames = [...server.app.get(SchedulerRegistry).getCronJobs().keys()];

    expect(jobNames.sort()).toEqual([
      'deleteExpiredAttempts',
      'deleteExpiredCodes',
      'deleteExpiredLinks',
      'purgeDeletedAccounts',
      'purgeDeletedPhotos',
    ]);
  });
});

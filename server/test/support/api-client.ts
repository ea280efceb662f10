import { randomUUID } from 'node:crypto';
import supertest, { type Agent, type Test } from 'supertest';
import type { AccountExport } from '../../src/account/account.schemas.js';
import type { SignInResult } from '../../src/auth/auth.schemas.js';
import type { PullResult, PushResult, RecordType } from '../../src/sync/sync.schemas.js';
import type { User } from '../../src/users/user.schema.js';
import type { TestEnvironment } from './test-environment.js';

export type SignUpOptions = { email?: string; password?: string };

export const generateEmail = (): string => `${randomUUID()}@example.com`;

/** One signed-in device. */
export class ApiClient {
  readonly token: string;
  readonly user: User;
  /** Sends the bearer token with each request. */
  readonly http: Agent;

  constructor(serverUrl: string, { token, user }: SignInResult) {
    this.token = token;
    this.user = user;
    this.http = supertest.agent(serverUrl).auth(token, { type: 'bearer' });
  }

  async pushChanges(changes: Partial<Record<RecordType, unknown>>): Promise<PushResult> {
    const response = await this.http.post('/sync').send({ changes }).expect(200);
    return response.body;
  }

  async pullChanges(since?: number): Promise<PullResult> {
    const response = await this.http.get('/sync').query({ since }).expect(200);
    return response.body;
  }

  async exportAccount(): Promise<AccountExport> {
    const response = await this.http.post('/account/export').expect(200);
    return response.body;
  }

  uploadPhoto(photoId: string, bytes: Buffer): Test {
    return this.http.post('/photos').query({ photoId }).type('image/jpeg').send(bytes);
  }

  downloadPhoto(photoId: string, size = 'full'): Test {
    return this.http.get(`/photos/${photoId}`).query({ size });
  }
}

/** Signs in with an e-mailed code, which creates the account if `email` is new. */
export const signUp = async (
  serverUrl: string,
  environment: TestEnvironment,
  { email = generateEmail(), password }: SignUpOptions = {},
): Promise<ApiClient> => {
  await supertest(serverUrl).post('/auth/code').send({ email }).expect(204);
  const code = environment.getLatestCode(email);
  const response = await supertest(serverUrl).post('/auth/verify').send({ email, code, password }).expect(200);
  return new ApiClient(serverUrl, response.body);
};

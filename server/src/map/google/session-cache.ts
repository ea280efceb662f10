import { z } from 'zod';
import type { ColorScheme } from '../map.schemas.js';
import type { GoogleApiClient } from './google-api-client.js';
import { buildSessionRequest } from './session-request.js';

const RENEWAL_MARGIN_MS = 60 * 60 * 1000;

const sessionResponseSchema = z.object({ session: z.string(), expiry: z.coerce.number() });

/** Holds the session token of one colour scheme. Concurrent requests share one `createSession` call. */
export class SessionCache {
  private session?: { token: string; renewAtMs: number };
  private pendingToken?: Promise<string>;

  constructor(
    private readonly client: GoogleApiClient,
    private readonly colorScheme: ColorScheme,
  ) {}

  getToken(): Promise<string> {
    if (this.session && Date.now() < this.session.renewAtMs) {
      return Promise.resolve(this.session.token);
    }
    this.pendingToken ??= this.createSession().finally(() => {
      this.pendingToken = undefined;
    });
    return this.pendingToken;
  }

  /** Does nothing if another request has already replaced `token`. */
  invalidateToken(token: string): void {
    if (this.session?.token === token) {
      this.session = undefined;
    }
  }

  private async createSession(): Promise<string> {
    const request = { path: '/v1/createSession', body: buildSessionRequest(this.colorScheme) };
    const { session: token, expiry: expirySeconds } = await this.client.fetchJson(request, sessionResponseSchema);
    this.session = { token, renewAtMs: expirySeconds * 1000 - RENEWAL_MARGIN_MS };
    return token;
  }
}

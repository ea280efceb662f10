import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { listenOnLoopback, LOOPBACK_HOST } from '../../dev/network.js';

export const MOCK_API_KEY = 'mock-api-key';
const SESSION_LIFETIME_SECONDS = 14 * 24 * 60 * 60;

const sessionRequestSchema = z.object({ mapType: z.literal('roadmap'), language: z.string(), region: z.string() });

type RecordedRequest = { path: string; query: Record<string, string>; body: unknown };
type Responder = (response: ServerResponse) => void;

export const createJsonResponder =
  (status: number, body: object): Responder =>
  (response) =>
    response.writeHead(status, { 'Content-Type': 'application/json; charset=UTF-8' }).end(JSON.stringify(body));

export const createErrorResponder = (status: number, reason: string): Responder =>
  createJsonResponder(status, {
    error: { code: status, message: `Refused key ${MOCK_API_KEY}`, errors: [{ domain: 'global', reason }] },
  });

/** The documented contract of Google's Map Tiles API, on a loopback port. */
export class MockMapTilesApi {
  readonly requests: RecordedRequest[] = [];
  /** Answers every request while set. */
  forcedResponder?: Responder;
  private readonly validTokens = new Set<string>();
  private readonly server = createServer((request, response) => void this.handleRequest(request, response));

  /** Returns the base URL. */
  async start(): Promise<string> {
    return `http://${LOOPBACK_HOST}:${await listenOnLoopback(this.server, 0)}`;
  }

  stop(): void {
    this.server.close();
    this.server.closeAllConnections();
  }

  expireSessions(): void {
    this.validTokens.clear();
  }

  listSessionRequests(): RecordedRequest[] {
    return this.requests.filter(({ path }) => path === '/v1/createSession');
  }

  private async handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const url = new URL(message.url ?? '', `http://${LOOPBACK_HOST}`);
    const body = message.method === 'POST' ? await json(message) : undefined;
    const request = { path: url.pathname, query: Object.fromEntries(url.searchParams), body };
    this.requests.push(request);
    const sendResponse = this.forcedResponder ?? this.selectResponder(request);
    sendResponse(response);
  }

  private selectResponder({ path, query, body }: RecordedRequest): Responder {
    if (query.key !== MOCK_API_KEY) {
      return createErrorResponder(403, 'forbidden');
    }
    if (path === '/v1/createSession') {
      return sessionRequestSchema.safeParse(body).success
        ? this.createSession()
        : createErrorResponder(400, 'required');
    }
    if (!this.validTokens.has(query.session ?? '')) {
      return createErrorResponder(400, 'expired');
    }
    if (path === '/tile/v1/viewport') {
      return createJsonResponder(200, { copyright: 'Map data ©2027 Google', maxZoomRects: [] });
    }
    if (/^\/v1\/2dtiles(\/\d+){3}$/.test(path)) {
      const headers = {
        'Content-Type': 'image/png',
        'Cache-Control': 'private, max-age=3600',
        ETag: '"v1"',
        'Set-Cookie': 'id=1',
      };
      return (response) => response.writeHead(200, headers).end(`image of ${path}`);
    }
    return createErrorResponder(404, 'notFound');
  }

  private createSession(): Responder {
    const session = `session-${this.listSessionRequests().length}`;
    this.validTokens.add(session);
    return createJsonResponder(200, {
      session,
      expiry: String(Math.floor(Date.now() / 1000) + SESSION_LIFETIME_SECONDS),
    });
  }
}

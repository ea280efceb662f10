import {
  BadGatewayException,
  type HttpException,
  HttpStatus,
  Logger,
  NotFoundException,
  ServiceUnavailableException,
} from '@nestjs/common';
import { z } from 'zod';
import type { ColorScheme, MapAttribution, TileAddress, Viewport } from '../map.schemas.js';
import type { Tile, TileSource } from '../tile-source.js';
import { GoogleApiClient, GoogleApiError, type GoogleApiOptions } from './google-api-client.js';
import { QuotaBackoff } from './quota-backoff.js';
import { SessionCache } from './session-cache.js';
import { buildViewportQuery } from './viewport-query.js';

const FORWARDED_HEADERS = ['content-type', 'cache-control', 'etag'];
const QUOTA_REASONS = ['quotaExceeded', 'rateLimitExceeded'];
const QUOTA_MESSAGE = 'Map Tiles API quota exceeded';

const viewportResponseSchema = z.object({ copyright: z.string() });

type SessionRequest<Result> = (sessionToken: string) => Promise<Result>;

/** Relays Google's Map Tiles API, so that the key stays on the server. Google's terms forbid storing tiles. */
export class GoogleTileSource implements TileSource {
  private readonly logger = new Logger(GoogleTileSource.name);
  private readonly backoff = new QuotaBackoff();
  private readonly client: GoogleApiClient;
  private readonly sessions: Record<ColorScheme, SessionCache>;

  constructor(options: GoogleApiOptions) {
    this.client = new GoogleApiClient(options);
    this.sessions = { light: new SessionCache(this.client, 'light'), dark: new SessionCache(this.client, 'dark') };
  }

  async getTile({ colorScheme, z: zoom, x, y }: TileAddress): Promise<Tile> {
    const { bytes, headers } = await this.relayRequest(colorScheme, (session) =>
      this.client.fetchBytes({ path: `/v1/2dtiles/${zoom}/${x}/${y}`, query: { session } }),
    );
    return { bytes, headers: Object.fromEntries([...headers].filter(([name]) => FORWARDED_HEADERS.includes(name))) };
  }

  async getAttribution(viewport: Viewport): Promise<MapAttribution> {
    const query = buildViewportQuery(viewport);
    const { copyright } = await this.relayRequest(viewport.colorScheme, (session) =>
      this.client.fetchJson({ path: '/tile/v1/viewport', query: { ...query, session } }, viewportResponseSchema),
    );
    return { provider: 'google', copyright };
  }

  private async relayRequest<Result>(colorScheme: ColorScheme, sendRequest: SessionRequest<Result>): Promise<Result> {
    if (this.backoff.isActive()) {
      throw new ServiceUnavailableException(QUOTA_MESSAGE);
    }
    try {
      const result = await this.sendWithSession(this.sessions[colorScheme], sendRequest);
      this.backoff.recordSuccess();
      return result;
    } catch (error) {
      throw error instanceof GoogleApiError ? this.handleFailure(error) : error;
    }
  }

  /** Retries once with a new token, since Google can expire one before its stated expiry. */
  private async sendWithSession<Result>(session: SessionCache, sendRequest: SessionRequest<Result>): Promise<Result> {
    const token = await session.getToken();
    try {
      return await sendRequest(token);
    } catch (error) {
      if (!(error instanceof GoogleApiError && error.reason === 'expired')) {
        throw error;
      }
      session.invalidateToken(token);
      return sendRequest(await session.getToken());
    }
  }

  /** Never returns Google's own 401 or 403: a 401 would sign the user out of the app. */
  private handleFailure({ reason, status, message }: GoogleApiError): HttpException {
    if (reason === 'notFound') {
      return new NotFoundException(message);
    }
    this.logger.error(message);
    if (QUOTA_REASONS.includes(reason) || status === HttpStatus.TOO_MANY_REQUESTS) {
      this.backoff.recordFailure();
      return new ServiceUnavailableException(QUOTA_MESSAGE);
    }
    return new BadGatewayException(message);
  }
}

import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { InjectThrottlerStorage, minutes, ThrottlerException, type ThrottlerStorage } from '@nestjs/throttler';
import type { Response } from 'express';
import type { AuthenticatedRequest } from '../auth/auth.decorator.js';

/** A tenth of Google's default quota for a whole project, and about 40 phone screens of tiles. */
const MAX_REQUESTS_PER_MINUTE = 600;
const WINDOW_MS = minutes(1);

/** Counts per user. The global `ThrottlerGuard` runs before authentication, so it can only count per IP address. */
@Injectable()
export class MapRateLimitGuard implements CanActivate {
  constructor(@InjectThrottlerStorage() private readonly storage: ThrottlerStorage) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const http = context.switchToHttp();
    const key = `map:${http.getRequest<AuthenticatedRequest>().auth.userId}`;
    const usage = await this.storage.increment(key, WINDOW_MS, MAX_REQUESTS_PER_MINUTE, WINDOW_MS, 'map');
    if (usage.isBlocked) {
      http.getResponse<Response>().set('Retry-After', String(usage.timeToBlockExpire));
      throw new ThrottlerException(`map request limit exceeded: ${MAX_REQUESTS_PER_MINUTE} per minute and user`);
    }
    return true;
  }
}

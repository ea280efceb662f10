import { minutes, seconds } from '@nestjs/throttler';

/**
 * Requests per route and IP address, counted in each instance's memory. These only limit load:
 * the limits that protect an account are in `AttemptLimitService`.
 */
export const RATE_LIMITS = {
  default: { limit: 3_000, ttl: minutes(1) },
  auth: { limit: 120, ttl: minutes(1) },
  export: { limit: 30, ttl: minutes(1) },
  /** A new phone downloads every thumbnail of its account in one run. */
  image: { limit: 10_000, ttl: seconds(10) },
} as const;

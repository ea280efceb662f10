import type { Request, Response } from 'express';
import type { LevelWithSilent, SerializedError } from 'pino';
import type { Options } from 'pino-http';

/**
 * Each serializer is an allowlist. URLs hold coordinates and archive tokens, headers hold the
 * bearer token, and a database error holds its query's parameters.
 */
export const createLoggerOptions = (level: LevelWithSilent): Options => ({
  level,
  serializers: {
    req: ({ id, method }: Request) => ({ id, method }),
    res: ({ raw }: { raw: Response }) => ({ statusCode: raw.statusCode, route: raw.req.route?.path }),
    err: ({ type, message, stack }: SerializedError) => ({ type, message, stack }),
  },
});

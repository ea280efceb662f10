import { userInfo } from 'node:os';
import { z } from 'zod';
import { parseEnvironment } from './parse-environment.js';

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected postgres://[user:password@]host:port/database' }),
  PGUSER: z.string().optional(),
});

/** Without a user name, psql connects as the OS user. pg reads $USER instead, which can be unset. */
export const readDatabaseUrl = (environment: NodeJS.ProcessEnv): string => {
  const variables = parseEnvironment(databaseEnvironmentSchema, environment);
  const url = new URL(variables.DATABASE_URL);
  if (url.username === '' && !url.searchParams.has('user')) {
    url.searchParams.set('user', variables.PGUSER ?? userInfo().username);
  }
  return url.href;
};

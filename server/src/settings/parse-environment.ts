import type { z } from 'zod';
import { formatIssues } from '../validation/format-issues.js';
import { SettingsError } from './settings-error.js';

/** An empty variable, as `NAME=` in an env file leaves it, counts as unset. */
export const parseEnvironment = <T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T => {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables, { error: ({ input }) => (input === undefined ? 'not set' : undefined) });
  if (!result.success) {
    throw new SettingsError(`Invalid settings. ${formatIssues(result.error)}`);
  }
  return result.data;
};

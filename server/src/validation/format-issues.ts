import type { z } from 'zod';

/** Returns "path: message" for each issue, on one line. */
export const formatIssues = (error: z.ZodError): string =>
  error.issues.map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message)).join('; ');

import { z } from 'zod';
import { userSchema } from '../users/user.schema.js';

export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email())
  .describe('Case and outer spaces are ignored.');

const codeSchema = z
  .string()
  .transform((code) => code.replace(/[\s-]/g, ''))
  .pipe(z.string().length(CODE_LENGTH).regex(/^\d+$/, 'expected only digits'))
  .describe(`${CODE_LENGTH} digits. Spaces and hyphens are ignored.`);

// Keyboards differ in whether they compose accented letters.
const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, { abort: true }).normalize('NFC');

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const codeCredentialsSchema = z
  .object({
    email: emailSchema,
    code: codeSchema,
    password: passwordSchema
      .min(MIN_PASSWORD_LENGTH)
      .optional()
      .describe("Sets or resets the password, and revokes the account's other tokens."),
  })
  .meta({ id: 'CodeCredentials' });

export const passwordCredentialsSchema = z
  .object({ email: emailSchema, password: passwordSchema.min(1) })
  .meta({ id: 'PasswordCredentials' });

export const signInResultSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'SignInResult' });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodeCredentials = z.infer<typeof codeCredentialsSchema>;
export type PasswordCredentials = z.infer<typeof passwordCredentialsSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;

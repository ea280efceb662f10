import { z } from 'zod';
import { parseEnvironment } from './parse-environment.js';
import { SettingsError } from './settings-error.js';

export type S3Settings = {
  bucket: string;
  region: string;
  endpoint: string | undefined;
  accessKeyId: string;
  secretAccessKey: string;
};

export type StorageSettings = { type: 'disk'; directory: string } | ({ type: 's3' } & S3Settings);

const s3EnvironmentSchema = z.object({
  S3_BUCKET: z.string(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export const readS3Settings = (environment: NodeJS.ProcessEnv): S3Settings => {
  const variables = parseEnvironment(s3EnvironmentSchema, environment);
  return {
    bucket: variables.S3_BUCKET,
    region: variables.S3_REGION,
    endpoint: variables.S3_ENDPOINT,
    accessKeyId: variables.S3_ACCESS_KEY_ID,
    secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
  };
};

export const readStorageSettings = (environment: NodeJS.ProcessEnv): StorageSettings => {
  const { STORAGE_DIRECTORY: directory, S3_BUCKET: bucket } = environment;
  if (directory && !bucket) {
    return { type: 'disk', directory };
  }
  if (bucket && !directory) {
    return { type: 's3', ...readS3Settings(environment) };
  }
  throw new SettingsError('Invalid settings. Set exactly one of STORAGE_DIRECTORY and S3_BUCKET');
};

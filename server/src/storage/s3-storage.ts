import {
  DeleteObjectsCommand,
  GetObjectCommand,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { S3Settings } from '../settings/storage-settings.js';
import type { ObjectStorage } from './object-storage.js';

const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MS = 15_000;

export class S3Storage implements ObjectStorage {
  private readonly client: S3Client;
  private readonly bucket: string;

  constructor({ bucket, region, endpoint, accessKeyId, secretAccessKey }: S3Settings) {
    this.bucket = bucket;
    this.client = new S3Client({
      region,
      endpoint,
      credentials: { accessKeyId, secretAccessKey },
      // Many S3-compatible servers support neither bucket subdomains nor the SDK's default checksums.
      forcePathStyle: endpoint !== undefined,
      requestChecksumCalculation: 'WHEN_REQUIRED',
      requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
    });
  }

  /** A bucket has no directories. */
  async createPrefix(): Promise<void> {}

  async putObject(key: string, bytes: Buffer): Promise<void> {
    await this.client.send(new PutObjectCommand({ Bucket: this.bucket, Key: key, Body: bytes }));
  }

  async getObject(key: string): Promise<Buffer> {
    const { Body: body } = await this.client.send(new GetObjectCommand({ Bucket: this.bucket, Key: key }));
    if (!body) {
      throw new Error(`S3 returned no body for key ${key}`);
    }
    return Buffer.from(await body.transformToByteArray());
  }

  async deleteObjects(prefix: string): Promise<void> {
    const pages = paginateListObjectsV2({ client: this.client }, { Bucket: this.bucket, Prefix: `${prefix}/` });
    for await (const { Contents: objects = [] } of pages) {
      if (objects.length === 0) {
        continue;
      }
      const { Errors: [failure] = [] } = await this.client.send(
        new DeleteObjectsCommand({ Bucket: this.bucket, Delete: { Objects: objects.map(({ Key }) => ({ Key })) } }),
      );
      // DeleteObjects reports per-key failures in a 200 response.
      if (failure) {
        throw new Error(`S3 did not delete key ${failure.Key}: ${failure.Code}`);
      }
    }
  }
}

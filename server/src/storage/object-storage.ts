/** Keys are "/"-separated paths that the server builds from UUIDs and hashes, never from a user's text. */
export abstract class ObjectStorage {
  /** Must precede `putObject` of a key directly under `${prefix}/`. Succeeds when repeated. */
  abstract createPrefix(prefix: string): Promise<void>;

  /** Once it resolves, the object is complete and survives a crash. A repeated call must pass the same `bytes`. */
  abstract putObject(key: string, bytes: Buffer): Promise<void>;

  /** Rejects when no object has `key`. */
  abstract getObject(key: string): Promise<Buffer>;

  /** Deletes every object whose key starts with `${prefix}/`. Succeeds when there is none. */
  abstract deleteObjects(prefix: string): Promise<void>;
}

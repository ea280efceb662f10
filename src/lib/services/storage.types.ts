type SqlValue = string | number | null;

export type DatabaseConnection = {
  /** Runs one statement and returns its rows, each as an array of column values. */
  runStatement: (sql: string, params: SqlValue[]) => Promise<unknown[][]>;
  /** Runs one or more statements that take no parameters. */
  runScript: (sql: string) => Promise<void>;
  close: () => Promise<void>;
};

export type DatabaseService = {
  openDatabase: (name: string) => Promise<DatabaseConnection>;
  /** Every connection to the database must be closed first. */
  deleteDatabase: (name: string) => Promise<void>;
};

/** Holds the serialised credentials of the signed-in user. */
export type CredentialStore = {
  readCredentials: () => Promise<string | null>;
  writeCredentials: (credentialsJson: string) => Promise<void>;
  deleteCredentials: () => Promise<void>;
};

/**
 * Durable files. Every `path` is relative to the document directory, whose absolute path changes
 * on iOS app updates. Writes create parent directories, and deleting a missing path is no error.
 */
export type FileService = {
  /** Returns the URI of an existing file, which image views and `ImageService` can load. */
  getFileUri: (path: string) => string;
  hasFile: (path: string) => Promise<boolean>;
  /** Returns the file as a request body for `Services.fetch`. */
  readFile: (path: string) => Promise<Blob>;
  /** Atomic: an interrupted write leaves no file at `path`. */
  writeFile: (path: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Moves the temporary file at `sourceUri` to `path`. */
  importFile: (sourceUri: string, path: string) => Promise<void>;
  deleteFile: (path: string) => Promise<void>;
  deleteDirectory: (path: string) => Promise<void>;
};

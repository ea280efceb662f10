import { FakeConnectivity } from "@dev/FakeConnectivity";
import { buildJpeg } from "@test/builders/jpeg";
import { buildPhoto, buildSession } from "@test/builders/records";
import { InMemoryDatabases } from "@test/fakes/InMemoryDatabases";
import { InMemoryFiles } from "@test/fakes/InMemoryFiles";
import { eq } from "drizzle-orm";
import type { LocalPhoto } from "@/domain/records/photo";
import type { Session } from "@/domain/records/session";
import { createApiClient } from "@/lib/api/api-client";
import type { SignInResult } from "@/lib/api/generated/types.gen";
import { openAccountDatabase } from "@/lib/database/account-database";
import type { LocalStore } from "@/lib/database/local-store";
import { insertPhoto } from "@/lib/database/repositories/photo-repository";
import { insertSession } from "@/lib/database/repositories/session-repository";
import { photos } from "@/lib/database/schema/photos";
import { getPhotoPath } from "@/lib/photos/photo-paths";
import type { Services } from "@/lib/services/services.types";
import { type SyncWorkers, startSyncWorkers } from "@/lib/sync/sync-workers";

/** Stands between the device and the server. `sendRequest` forwards the request. */
export type Interceptor = (sendRequest: () => Promise<Response>) => Promise<Response>;

/** A device that runs the real sync workers, with no screens. */
export class HeadlessDevice {
  readonly databases = new InMemoryDatabases();
  readonly files = new InMemoryFiles();
  readonly connectivity = new FakeConnectivity();
  /** One "METHOD /path?query" for each request, in the order sent. */
  readonly requestLines: string[] = [];
  unauthorizedCount = 0;

  private readonly interceptors = new Map<string, Interceptor>();
  private app: { store: LocalStore; workers: SyncWorkers } | undefined;

  constructor(
    private readonly server: Pick<Services, "apiBaseUrl" | "fetch">,
    private credentials: SignInResult,
  ) {}

  get store(): LocalStore {
    return this.getApp().store;
  }

  get workers(): SyncWorkers {
    return this.getApp().workers;
  }

  async launchApp(credentials = this.credentials): Promise<void> {
    this.credentials = credentials;
    const { files, connectivity } = this;
    const userId = credentials.user.id;
    const store = await openAccountDatabase(this.databases, userId);
    const api = createApiClient(
      { apiBaseUrl: this.server.apiBaseUrl, fetch: connectivity.wrapFetch(this.fetch) },
      { token: credentials.token, onUnauthorized: () => this.unauthorizedCount++ },
    );
    const workers = await startSyncWorkers({ userId, store, api, files, connectivity });
    this.app = { store, workers };
  }

  /** Closes the store first, so the workers cannot record their interruption, as in a real kill. */
  async killApp(): Promise<void> {
    await this.store.close();
    await this.workers.stopWorkers();
  }

  /** Applies `interceptor` to each request whose line starts with `prefix`. */
  interceptRequests(prefix: string, interceptor: Interceptor): void {
    this.interceptors.set(prefix, interceptor);
  }

  interceptNextRequest(prefix: string, interceptor: Interceptor): void {
    this.interceptRequests(prefix, (sendRequest) => {
      this.interceptors.delete(prefix);
      return interceptor(sendRequest);
    });
  }

  clearInterceptors(): void {
    this.interceptors.clear();
  }

  listRequests(prefix: string): string[] {
    return this.requestLines.filter((line) => line.startsWith(prefix));
  }

  syncNow(): Promise<void> {
    return this.workers.syncEngine.syncNow();
  }

  async addSession(overrides: Partial<Session> = {}): Promise<Session> {
    const session = buildSession(overrides);
    await this.store.write((db) => insertSession(db, session));
    return session;
  }

  /** Writes the photo's files and record. Without a `sessionId`, it also adds a session. */
  async addPhoto(overrides: Partial<LocalPhoto> = {}, bytes = buildJpeg()) {
    const sessionId = overrides.sessionId ?? (await this.addSession()).id;
    const record = buildPhoto({ ...overrides, sessionId });
    const photo = {
      ...record,
      filePath: getPhotoPath(this.credentials.user.id, record.id, "full"),
      thumbnailPath: getPhotoPath(this.credentials.user.id, record.id, "thumbnail"),
    };
    await this.files.writeFile(photo.filePath, bytes);
    await this.files.writeFile(photo.thumbnailPath, bytes);
    await this.store.write((db) => insertPhoto(db, photo));
    return photo;
  }

  async getPhoto(photoId: string): Promise<typeof photos.$inferSelect> {
    const [photo] = await this.store.read((db) =>
      db.select().from(photos).where(eq(photos.id, photoId)),
    );
    if (photo === undefined) {
      throw new Error(`photoId ${photoId} is not on this device`);
    }
    return photo;
  }

  private readonly fetch: typeof fetch = (input, init) => {
    const request = input instanceof Request ? input : new Request(input, init);
    const requestLine = `${request.method} ${request.url.replace(this.server.apiBaseUrl, "")}`;
    this.requestLines.push(requestLine);
    const sendRequest = () => this.server.fetch(input, init);
    const [, interceptor] =
      [...this.interceptors].find(([prefix]) => requestLine.startsWith(prefix)) ?? [];
    return interceptor ? interceptor(sendRequest) : sendRequest();
  };

  private getApp(): { store: LocalStore; workers: SyncWorkers } {
    if (this.app === undefined) {
      throw new Error("launchApp has not been called");
    }
    return this.app;
  }
}

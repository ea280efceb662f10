// A child process of the browser tests (e2e/support/FaultHarness.ts). It runs the production server in a
// TestEnvironment, and answers each IPC message, a key of COMMANDS, with `{ result }`.
import { on, once } from 'node:events';
import { rename, rm, writeFile } from 'node:fs/promises';
import { signUp } from './api-client.js';
import { type ServerProcess, startServerProcess } from './server-process.js';
import { lockTable, type TableLock } from './table-lock.js';
import { TestEnvironment } from './test-environment.js';

const environment = new TestEnvironment();
let server: Promise<ServerProcess> | undefined;
let lock: TableLock | undefined;

const getLock = (): TableLock => {
  if (!lock) {
    throw new Error('expected an earlier lockPhotosTable command');
  }
  return lock;
};

const getDetachedDirectory = (): string => `${environment.storageDirectory}-detached`;

const COMMANDS = {
  startServer: async () => {
    server ??= startServerProcess(environment);
    return (await server).url;
  },
  killServer: async () => {
    await (await server)?.stop('SIGKILL');
    server = undefined;
  },
  lockPhotosTable: async () => {
    lock = await lockTable(environment.databaseUrl, 'photos');
  },
  waitForBlockedWrite: () => getLock().waitForBlockedWrite(),
  dropDatabaseConnections: () => getLock().terminateOtherConnections(),
  unlockPhotosTable: async () => {
    await lock?.release();
    lock = undefined;
  },
  // A file at the directory's path fails every access with ENOTDIR. Permissions would not stop root.
  detachStorage: async () => {
    await rename(environment.storageDirectory, getDetachedDirectory());
    await writeFile(environment.storageDirectory, '');
  },
  attachStorage: async () => {
    await rm(environment.storageDirectory);
    await rename(getDetachedDirectory(), environment.storageDirectory);
  },
  rejectMail: () => {
    environment.smtpServer.isRejecting = true;
  },
  acceptMail: () => {
    environment.smtpServer.isRejecting = false;
  },
  createAccount: async (serverUrl: string, email: string, password: string) => {
    await signUp(serverUrl, environment, { email, password });
  },
  getLatestCode: (email: string) => environment.getLatestCode(email),
  listObjectKeys: (id: string) => environment.listObjectKeys(id),
};

type Message = { command: keyof typeof COMMANDS; parameters: string[] };

const answerMessages = async (): Promise<void> => {
  for await (const [message] of on(process, 'message')) {
    const { command, parameters }: Message = message;
    const runCommand: (...values: string[]) => unknown = COMMANDS[command];
    const result = await runCommand(...parameters);
    if (process.connected) {
      process.send?.({ result });
    }
  }
};

// Ctrl+C signals the whole process group. The cleanup follows the parent's disconnect instead.
process.on('SIGINT', () => {});
const disconnect = once(process, 'disconnect');

await environment.start();
try {
  // A failed test can disconnect while a command is pending.
  await Promise.race([answerMessages(), disconnect]);
} finally {
  await Promise.allSettled([COMMANDS.killServer(), COMMANDS.unlockPhotosTable()]);
  await rm(getDetachedDirectory(), { recursive: true, force: true });
  await environment.stop();
}

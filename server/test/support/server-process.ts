import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { TestEnvironment } from './test-environment.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const SOURCE_ENTRY_ARGUMENTS = ['--import', '@swc-node/register/esm-register', 'src/main.ts'];

export type ServerProcess = {
  url: string;
  child: ChildProcess;
  getOutput: () => string;
  /** Resolves when the process has exited and its output is complete. */
  stop: (signal?: NodeJS.Signals) => Promise<void>;
};

/** Runs the production entry point in a child process, on an ephemeral port. */
export const startServerProcess = async (
  environment: TestEnvironment,
  nodeArguments = SOURCE_ENTRY_ARGUMENTS,
): Promise<ServerProcess> => {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...environment.variables, PGPASSWORD: process.env.PGPASSWORD, PORT: '0', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.on('data', (chunk: Buffer) => (output += chunk.toString()));
  }

  const url = await new Promise<string>((resolve, reject) => {
    const findUrl = (): void => {
      const loggedUrl = output.match(/listening on (http:[^"]+)"/)?.[1];
      if (loggedUrl) {
        child.stdout?.off('data', findUrl);
        resolve(loggedUrl);
      }
    };
    child.stdout?.on('data', findUrl);
    child.once('close', () => reject(new Error(`the server exited before listening:\n${output}`)));
  });

  return {
    url,
    child,
    getOutput: () => output,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      await closed;
    },
  };
};

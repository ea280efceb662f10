import { fork } from "node:child_process";
import { once } from "node:events";
import type { BrowserContext } from "@playwright/test";
import { API_BASE_URL } from "./addresses";

type FaultCommand =
  | "killServer"
  | "lockPhotosTable"
  | "waitForBlockedWrite"
  | "dropDatabaseConnections"
  | "unlockPhotosTable"
  | "detachStorage"
  | "attachStorage"
  | "rejectMail"
  | "acceptMail";

/**
 * Controls a production server with a temporary database, storage directory and SMTP server.
 * The server's test support needs its own compiler, so it runs in a child process, one command at a time.
 */
export class FaultHarness {
  /** Each server process listens on a new ephemeral port. */
  serverUrl = "";

  private readonly child = fork("test/support/fault-harness.ts", {
    cwd: "server",
    execArgv: ["--import", "@swc-node/register/esm-register"],
  });
  private readonly childExit = once(this.child, "exit");

  /** Does nothing if the server is running. */
  async startServer(): Promise<void> {
    this.serverUrl = await this.sendCommand("startServer");
  }

  runCommand(command: FaultCommand): Promise<void> {
    return this.sendCommand(command);
  }

  createAccount(email: string, password: string): Promise<void> {
    return this.sendCommand("createAccount", this.serverUrl, email, password);
  }

  getLatestCode(email: string): Promise<string> {
    return this.sendCommand("getLatestCode", email);
  }

  listObjectKeys(keySubstring: string): Promise<string[]> {
    return this.sendCommand("listObjectKeys", keySubstring);
  }

  /** Sends the requests for API_BASE_URL, which is inlined in the preview, to this server. */
  async redirectRequests(context: BrowserContext): Promise<void> {
    await context.route(`${API_BASE_URL}/**`, (route, request) =>
      route.continue({ url: request.url().replace(API_BASE_URL, this.serverUrl) }),
    );
  }

  /** Resolves when the server has exited and its database and storage directory are removed. */
  async stop(): Promise<void> {
    if (this.child.connected) {
      this.child.disconnect();
    }
    await this.childExit;
  }

  private async sendCommand<Result>(command: string, ...parameters: string[]): Promise<Result> {
    this.child.send({ command, parameters });
    const [{ result }] = await Promise.race([
      once(this.child, "message"),
      this.childExit.then(([exitCode]) => {
        throw new Error(`the fault harness exited with code ${exitCode} during command ${command}`);
      }),
    ]);
    return result;
  }
}

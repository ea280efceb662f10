import { randomInt, randomUUID } from "node:crypto";
import type { Timestamp } from "@/domain/records/synced-record";
import type { Place, SignInResult } from "@/lib/api/generated/types.gen";
import { createApp } from "./create-app";
import { FakeAccount } from "./FakeAccount";

const CODE_LENGTH = 6;

type MailMessage = { to: string; subject: string; text: string };

/** The server's routes in memory, with none of its field rules, rate limits or image work. */
export class FakeApi {
  /** Delays every response. */
  latencyMs = 0;
  /** Every route answers 503. */
  isUnavailable = false;
  /** Every route that needs a token answers 401. */
  isUnauthorized = false;
  /** The places that GET /nearby searches. */
  nearbyPlaces: Place[] = [];

  readonly accountsByEmail = new Map<string, FakeAccount>();
  readonly deletedAccounts: FakeAccount[] = [];
  readonly messages: MailMessage[] = [];

  private readonly codesByEmail = new Map<string, string>();
  private readonly onMessage: ((message: MailMessage) => void) | undefined;
  private readonly app = createApp(this);

  constructor(onMessage?: (message: MailMessage) => void) {
    this.onMessage = onMessage;
  }

  readonly fetch: typeof fetch = async (input, init) => this.app.fetch(new Request(input, init));

  /** Signs in to the account of `email`, creating it if it is new. Each call issues a token. */
  createAccount(email: string): SignInResult {
    const account = this.accountsByEmail.get(email) ?? new FakeAccount(email);
    this.accountsByEmail.set(email, account);
    const token = randomUUID();
    account.tokens.add(token);
    return { token, user: account.getUser() };
  }

  getAccount(email: string): FakeAccount {
    const account = this.accountsByEmail.get(email);
    if (account === undefined) {
      throw new Error(`email ${email} has no account`);
    }
    return account;
  }

  deleteAccount(email: string): void {
    this.deletedAccounts.push(this.getAccount(email));
    this.accountsByEmail.delete(email);
  }

  setPremiumUntil(email: string, premiumUntil: Timestamp | null): void {
    this.getAccount(email).premiumUntil = premiumUntil;
  }

  sendCode(email: string): void {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
    const message = {
      to: email,
      subject: `${code} is your Pochade code`,
      text: `Your Pochade code is ${code}.`,
    };
    this.codesByEmail.set(email, code);
    this.messages.push(message);
    this.onMessage?.(message);
  }

  getLatestCode(email: string): string {
    const code = this.codesByEmail.get(email);
    if (code === undefined) {
      throw new Error(`email ${email} has no unused code`);
    }
    return code;
  }

  /** Returns whether `code` was the unused code of `email`. */
  consumeCode(email: string, code: string): boolean {
    return this.codesByEmail.get(email) === code && this.codesByEmail.delete(email);
  }
}

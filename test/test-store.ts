import { randomUUID } from "node:crypto";
import { openAccountDatabase } from "@/lib/database/account-database";
import type { LocalStore } from "@/lib/database/local-store";
import { InMemoryDatabases } from "./fakes/InMemoryDatabases";

export const openTestStore = (): Promise<LocalStore> =>
  openAccountDatabase(new InMemoryDatabases(), randomUUID());

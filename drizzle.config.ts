import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  schema: "./src/lib/database/schema",
  out: "./src/lib/database/migrations",
});

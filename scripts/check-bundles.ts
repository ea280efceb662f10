import { readFileSync, statSync } from "node:fs";
import { z } from "zod";

const OUTPUT_DIRECTORY = "dist";
const BYTES_PER_MEGABYTE = 1_000_000;
const PRODUCTION_ENTRY = "/index.tsx";
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.tsx?$/;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(["ios", "android"]), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const readOutputJson = (path: string): unknown =>
  JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, "utf8"));

const { fileMetadata } = metadataSchema.parse(readOutputJson("metadata.json"));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundle}.map`));
  // The pattern would match nothing if Metro stopped writing paths relative to the repository.
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`the ${platform} source map does not list ${PRODUCTION_ENTRY}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(", ")}`);
  }
  const sizeMb = statSync(`${OUTPUT_DIRECTORY}/${bundle}`).size / BYTES_PER_MEGABYTE;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode, ${sources.length} sources`);
}

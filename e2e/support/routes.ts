import { readdirSync } from "node:fs";
import { deriveId } from "@dev/demo/demo-records";

const PREMIUM_DEMO_PARAMS: Record<string, string> = {
  sessionId: deriveId("session 0"),
  photoId: deriveId("photo 0 1"),
  spotId: deriveId("Harbour wall"),
  goalId: deriveId("sessionsPerWeek"),
  collectionId: deriveId("Coast"),
  origin: "past",
};

const getDemoParam = (_segment: string, paramName: string): string => {
  const value = PREMIUM_DEMO_PARAMS[paramName];
  if (value === undefined) {
    throw new Error(`PREMIUM_DEMO_PARAMS has no value for ${paramName}`);
  }
  return value;
};

/** Returns the path pattern of every route file in `groupName`, such as "/spots/[spotId]". */
export const listRoutePatterns = (groupName: "(app)" | "(auth)"): string[] =>
  readdirSync(`src/app/${groupName}`, { recursive: true, encoding: "utf8" })
    .filter((filePath) => filePath.endsWith(".tsx") && !filePath.endsWith("_layout.tsx"))
    .map((filePath) => `/${filePath.replace(/\(\w+\)\//g, "").replace(/(\/?index)?\.tsx$/, "")}`);

/** Fills the parameters of `routePattern` with records of the premium demo account. */
export const buildDemoPath = (routePattern: string): string =>
  routePattern.replace(/\[(\w+)\]/g, getDemoParam);

import "tsx/cjs";
import path from "node:path";
import type { ExpoConfig } from "expo/config";
import { appConfig } from "../../app.config";

export default {
  name: appConfig.name,
  slug: appConfig.slug,
  platforms: ["web"],
  web: { output: "single", favicon: path.join(__dirname, "../../assets/icons/splash.png") },
  experiments: { ...appConfig.experiments, typedRoutes: false },
} satisfies ExpoConfig;

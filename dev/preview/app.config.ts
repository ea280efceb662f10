import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { appConfig } from "../../app.config";

export default {
  name: appConfig.name,
  slug: appConfig.slug,
  platforms: ["web"],
  web: { output: "single", favicon: "../../assets/icons/splash.png" },
  experiments: { ...appConfig.experiments, typedRoutes: false },
} satisfies ExpoConfig;

import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { appConfig } from "../../app.config";

export default {
  ...appConfig,
  icon: "../../assets/icons/icon.png",
  experiments: { ...appConfig.experiments, typedRoutes: false },
} satisfies ExpoConfig;

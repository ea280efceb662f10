import { router } from "expo-router";

/** A screen that a deep link opened may have no history; it returns to Home. */
export const navigateBack = (): void => {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
};

import { flushUpdates } from "@test/render-app";
import type { TestDevice } from "@test/test-device";
import { renderRouter } from "expo-router/testing-library";
import type { ReactElement } from "react";
import { ServicesContext } from "@/lib/services/ServicesContext";

/** Renders `element` as a route of its own inside the signed-in app. */
export const renderInAccount = async (
  { services }: TestDevice,
  element: ReactElement,
): Promise<void> => {
  renderRouter(
    { appDir: "src/app", overrides: { "(app)/component-test": () => element } },
    {
      initialUrl: "/component-test",
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    },
  );
  await flushUpdates();
};

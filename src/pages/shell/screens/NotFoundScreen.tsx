import type { ReactElement } from "react";
import { NotFoundState } from "@/shared/components/not-found-state/NotFoundState";
import { Screen } from "@/shared/ui/screen/Screen";

export const NotFoundScreen = (): ReactElement => (
  <Screen>
    <NotFoundState />
  </Screen>
);

import type { ReactElement } from "react";
import { PaletteScreen } from "@/pages/photos/screens/PaletteScreen";
import { NotFoundScreen } from "@/pages/shell/screens/NotFoundScreen";
import { usePaletteRequestState } from "@/shared/navigation/palette-request";

export default function PaletteRoute(): ReactElement {
  const { request } = usePaletteRequestState();
  return request === null ? <NotFoundScreen /> : <PaletteScreen {...request} />;
}

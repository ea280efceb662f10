import type { ReactElement } from "react";
import type { PaletteRequest } from "@/shared/navigation/palette-request";
import { Screen } from "@/shared/ui/screen/Screen";
import { ColorSchemeContext } from "@/theme/ColorSchemeContext";
import { PaletteEditor } from "../components/palette-editor/PaletteEditor";

export const PaletteScreen = (request: PaletteRequest): ReactElement => (
  <ColorSchemeContext value="dark">
    <Screen>
      <PaletteEditor {...request} />
    </Screen>
  </ColorSchemeContext>
);

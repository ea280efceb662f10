import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { Root } from "@/Root";
import { SystemColorSchemeProvider } from "@/theme/SystemColorSchemeProvider";
import { PanelModal } from "./panel-modal/PanelModal";
import { phoneServices } from "./phone-services";

const App = (): ReactElement => (
  <>
    <Root services={phoneServices} />
    <SystemColorSchemeProvider>
      <PanelModal />
    </SystemColorSchemeProvider>
  </>
);

registerRootComponent(App);

import "@expo/metro-runtime";
import { createStandIns, persistState, restoreState } from "@dev/stand-ins";
import { registerRootComponent } from "expo";
import { Root } from "@/Root";
import { SystemColorSchemeProvider } from "@/theme/SystemColorSchemeProvider";
import { DesktopFrame } from "./components/desktop-frame/DesktopFrame";
import { createPreviewServices } from "./services/preview-services";
import { exposeStandIns } from "./stand-in-handle";

// The panel and the app's iframe each hold stand-ins, which storage events keep equal.
const standIns = createStandIns((key, store) => {
  persistState(key, store);
  window.addEventListener("storage", (event) => {
    if (event.key === key) {
      restoreState(key, store);
    }
  });
});
exposeStandIns(standIns);

// DesktopFrame loads this entry again in an iframe, where the query does not match.
const desktopQuery = window.matchMedia("(min-width: 1025px)");
desktopQuery.addEventListener("change", () => window.location.reload());

if (desktopQuery.matches) {
  registerRootComponent(() => (
    <SystemColorSchemeProvider>
      <DesktopFrame standIns={standIns} />
    </SystemColorSchemeProvider>
  ));
} else {
  void createPreviewServices(standIns).then((services) =>
    registerRootComponent(() => <Root services={services} />),
  );
}

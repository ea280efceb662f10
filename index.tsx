import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { createDeviceServices } from "@/device/device-services";
import { Root } from "@/Root";

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) {
  throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");
}

const services = createDeviceServices(apiBaseUrl);

const App = (): ReactElement => <Root services={services} />;

registerRootComponent(App);

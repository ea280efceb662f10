import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { createDeviceServices } from "@/device/device-services";
import { Root } from "@/Root";

const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiBaseUrl !== "string") {
  throw new Error("EXPO_PUBLIC_API_URL was not set when this app was built");
}

const services = createDeviceServices(apiBaseUrl);

const App = (): ReactElement => <Root services={services} />;

registerRootComponent(App);

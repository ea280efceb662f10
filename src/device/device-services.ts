import { Platform } from "react-native";
import type { Services } from "@/lib/services/services.types";
import { AndroidDateTimePicker } from "./android-date-time-picker/AndroidDateTimePicker";
import { billing } from "./billing";
import { createConnectivity } from "./connectivity";
import { credentialStore } from "./credential-store";
import { databases } from "./databases";
import { files } from "./files";
import { ImageViewer } from "./image-viewer/ImageViewer";
import { imagePicker } from "./images/image-picker";
import { images } from "./images/images";
import { IosDateTimePicker } from "./ios-date-time-picker/IosDateTimePicker";
import { location } from "./location";
import { MapView } from "./map-view/MapView";
import { createNotifications } from "./notifications";
import { pdf } from "./pdf";
import { permissions } from "./permissions";
import { sharing } from "./sharing";

export const createDeviceServices = (apiBaseUrl: string): Services => ({
  apiBaseUrl,
  fetch,
  databases,
  credentialStore,
  files,
  connectivity: createConnectivity(),
  permissions,
  location,
  imagePicker,
  images,
  billing,
  notifications: createNotifications(),
  sharing,
  pdf,
  MapView,
  ImageViewer,
  DateTimePicker: Platform.OS === "ios" ? IosDateTimePicker : AndroidDateTimePicker,
});

import { DEV_API_URL } from "@dev/api-url";
import { combineConnectivity } from "@dev/combine-connectivity";
import { FakeConnectivity } from "@dev/FakeConnectivity";
import type { FakePermissions } from "@dev/FakePermissions";
import { PreviewDateTimePicker } from "@dev/preview/components/preview-date-time-picker/PreviewDateTimePicker";
import { PreviewImageViewer } from "@dev/preview/components/preview-image-viewer/PreviewImageViewer";
import { PreviewMapView } from "@dev/preview/components/preview-map-view/PreviewMapView";
import type { StandIns } from "@dev/stand-ins";
import { databases } from "@/device/databases";
import { imagePicker } from "@/device/images/image-picker";
import type { ConnectivityService } from "@/lib/services/connectivity.types";
import type { NotificationService } from "@/lib/services/notification.types";
import type { PermissionService } from "@/lib/services/permission.types";
import type { Services } from "@/lib/services/services.types";
import type { CredentialStore } from "@/lib/services/storage.types";
import { canvasImages } from "./canvas-images";
import { downloadSharing } from "./download-sharing";
import { iframePdf } from "./iframe-pdf";
import { openIndexedDbFiles } from "./indexed-db-files";

const CREDENTIALS_KEY = "credentials";

const credentialStore: CredentialStore = {
  readCredentials: async () => localStorage.getItem(CREDENTIALS_KEY),
  writeCredentials: async (credentialsJson) =>
    localStorage.setItem(CREDENTIALS_KEY, credentialsJson),
  deleteCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
};

const consoleNotifications: NotificationService = {
  replaceSchedule: async (notifications) => console.info("Scheduled notifications:", notifications),
};

// navigator.onLine is not read: it is false on a computer with no network, where localhost works.
const observeBrowserConnectivity = (): ConnectivityService => {
  const connectivity = new FakeConnectivity();
  window.addEventListener("online", () => connectivity.setOnline(true));
  window.addEventListener("offline", () => connectivity.setOnline(false));
  return connectivity;
};

const addSettingsDialog = (permissions: FakePermissions): PermissionService => ({
  getStatus: permissions.getStatus,
  requestPermission: permissions.requestPermission,
  openSettings: async (name) => {
    if (window.confirm(`A phone opens its system settings here. Allow ${name}?`)) {
      permissions.setStatus(name, "granted");
    }
  },
});

export const createPreviewServices = async (standIns: StandIns): Promise<Services> => ({
  apiBaseUrl: DEV_API_URL,
  fetch: standIns.connectivity.wrapFetch(fetch),
  databases,
  credentialStore,
  files: await openIndexedDbFiles(),
  connectivity: combineConnectivity([observeBrowserConnectivity(), standIns.connectivity]),
  permissions: addSettingsDialog(standIns.permissions),
  location: standIns.location,
  imagePicker,
  images: canvasImages,
  billing: standIns.billing,
  notifications: consoleNotifications,
  sharing: downloadSharing,
  pdf: iframePdf,
  MapView: PreviewMapView,
  ImageViewer: PreviewImageViewer,
  DateTimePicker: PreviewDateTimePicker,
});

import type { ComponentType } from "react";
import type { BillingService } from "./billing.types";
import type { ConnectivityService } from "./connectivity.types";
import type { ImagePickerService, ImageService } from "./image.types";
import type { LocationService } from "./location.types";
import type { MapViewProps } from "./map-view.types";
import type { DateTimePickerProps, ImageViewerProps } from "./native-view.types";
import type { NotificationService } from "./notification.types";
import type { PermissionService } from "./permission.types";
import type { PdfService, SharingService } from "./sharing.types";
import type { CredentialStore, DatabaseService, FileService } from "./storage.types";

/** Everything that the app takes from its environment. An entry passes it to `Root`. */
export type Services = {
  apiBaseUrl: string;
  fetch: typeof fetch;
  databases: DatabaseService;
  credentialStore: CredentialStore;
  files: FileService;
  connectivity: ConnectivityService;
  permissions: PermissionService;
  location: LocationService;
  imagePicker: ImagePickerService;
  images: ImageService;
  billing: BillingService;
  notifications: NotificationService;
  sharing: SharingService;
  pdf: PdfService;
  MapView: ComponentType<MapViewProps>;
  ImageViewer: ComponentType<ImageViewerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};

/**
 * "denied" can be requested again; "blocked" can be changed only in system settings.
 * Android 13 reports notifications as "denied" even before the first request.
 */
export type PermissionStatus = "undetermined" | "granted" | "denied" | "blocked";

export type PermissionName = "location" | "camera" | "notifications";

export type PermissionService = {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  /** Opens the page of system settings on which `name` can be granted. */
  openSettings: (name: PermissionName) => Promise<void>;
};

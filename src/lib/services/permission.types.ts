/** "denied" can be requested again; "blocked" can be changed only in system settings. */
export type PermissionStatus = "undetermined" | "granted" | "denied" | "blocked";

export type PermissionName = "location" | "camera" | "notifications";

export type PermissionService = {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  /** Opens the page of system settings on which `name` can be granted. */
  openSettings: (name: PermissionName) => Promise<void>;
};

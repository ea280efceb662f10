import { createStore } from "zustand/vanilla";
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from "@/lib/services/permission.types";

export type PermissionAnswer = Exclude<PermissionStatus, "undetermined">;

type PermissionState = { status: PermissionStatus; answer: PermissionAnswer };

export class FakePermissions implements PermissionService {
  /** The permissions for which the system prompt was shown, in order. */
  readonly promptedNames: PermissionName[] = [];
  readonly openedSettingsNames: PermissionName[] = [];
  readonly store;

  constructor(initialStatus: PermissionStatus) {
    const initialState: PermissionState = { status: initialStatus, answer: "granted" };
    this.store = createStore<Record<PermissionName, PermissionState>>(() => ({
      location: initialState,
      camera: initialState,
      notifications: initialState,
    }));
  }

  getStatus = async (name: PermissionName): Promise<PermissionStatus> =>
    this.store.getState()[name].status;

  requestPermission = async (name: PermissionName): Promise<PermissionStatus> => {
    const { status, answer } = this.store.getState()[name];
    if (status === "granted" || status === "blocked") {
      return status;
    }
    this.promptedNames.push(name);
    this.setStatus(name, answer);
    return answer;
  };

  openSettings = async (name: PermissionName): Promise<void> => {
    this.openedSettingsNames.push(name);
  };

  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.store.setState((state) => ({ [name]: { ...state[name], status } }));
  }

  /** Sets what the user answers when the system prompts for `name`. */
  setAnswer(name: PermissionName, answer: PermissionAnswer): void {
    this.store.setState((state) => ({ [name]: { ...state[name], answer } }));
  }
}

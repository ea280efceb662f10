import { FakeBilling } from "@dev/FakeBilling";
import { FakeConnectivity } from "@dev/FakeConnectivity";
import { FakeLocation } from "@dev/FakeLocation";
import { FakePermissions } from "@dev/FakePermissions";
import type { Services } from "@/lib/services/services.types";
import { FakeDateTimePicker } from "./fakes/FakeDateTimePicker";
import { FakeImagePicker } from "./fakes/FakeImagePicker";
import { FakeImages } from "./fakes/FakeImages";
import { FakeImageViewer } from "./fakes/FakeImageViewer";
import { FakeMap } from "./fakes/FakeMap";
import { InMemoryCredentialStore } from "./fakes/InMemoryCredentialStore";
import { InMemoryDatabases } from "./fakes/InMemoryDatabases";
import { InMemoryFiles } from "./fakes/InMemoryFiles";
import { RecordingNotifications } from "./fakes/RecordingNotifications";
import { RecordingPdf } from "./fakes/RecordingPdf";
import { RecordingSharing } from "./fakes/RecordingSharing";

export type TestServices = ReturnType<typeof createTestServices>;

/** Returns the services of one simulated device, plus `map`, which drives its `MapView`. */
export const createTestServices = (fetchOnline: typeof fetch) => {
  const files = new InMemoryFiles();
  const connectivity = new FakeConnectivity();
  const map = new FakeMap();

  const services = {
    apiBaseUrl: "https://api.pochade.test",
    fetch: connectivity.wrapFetch(fetchOnline),
    databases: new InMemoryDatabases(),
    credentialStore: new InMemoryCredentialStore(),
    files,
    connectivity,
    permissions: new FakePermissions("granted"),
    location: new FakeLocation(),
    imagePicker: new FakeImagePicker(files),
    images: new FakeImages(files),
    billing: new FakeBilling(),
    notifications: new RecordingNotifications(),
    sharing: new RecordingSharing(),
    pdf: new RecordingPdf(),
    MapView: map.MapView,
    ImageViewer: FakeImageViewer,
    DateTimePicker: FakeDateTimePicker,
  } satisfies Services;

  return { ...services, map };
};

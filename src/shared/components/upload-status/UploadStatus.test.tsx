import { buildPhoto } from "@test/builders/records";
import { renderInAccount } from "@test/sync/render-in-account";
import { createSignedInDevice } from "@test/test-device";
import { screen } from "@testing-library/react-native";
import { UploadStatus } from "./UploadStatus";

it.each([
  ["Backed up", ["done", "done"]],
  ["Waiting to back up", ["done", "pending"]],
  ["Backing up", ["pending", "uploading"]],
  ["failed – tap to retry", ["uploading", "failed"]],
] as const)("shows '%s' for photos that are %j", async (expectedText, uploadStates) => {
  const photos = uploadStates.map((uploadState) => buildPhoto({ uploadState }));

  await renderInAccount(await createSignedInDevice(), <UploadStatus photos={photos} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

import { advanceTime, fillField, launchApp, pressButton, pressControl } from "@test/render-app";
import { signInWithCode } from "@test/sign-in";
import { createSignedOutDevice, type DeviceOptions, TEST_EMAIL } from "@test/test-device";
import { screen } from "@testing-library/react-native";
import {
  ENDED_TIMER,
  GOAL,
  PIECE,
  readStoredData,
  renderWithRecords,
  SESSION,
  SPOT,
  setDiskFull,
  WRITE_FAILURE_MESSAGE,
} from "./fixture";

type FormCase = {
  name: string;
  url: string;
  records?: DeviceOptions;
  openForm?: () => Promise<void>;
  field: [label: string, text: string];
  saveLabel: string;
  expectedData: object;
};

const FORM_CASES: FormCase[] = [
  {
    name: "timed session",
    url: "/drafts/timer",
    records: { drafts: [ENDED_TIMER], sessions: [], photos: [] },
    field: ["Notes", "Windy"],
    saveLabel: "Save session",
    expectedData: { sessions: [{ notes: "Windy" }], drafts: [] },
  },
  {
    name: "past session",
    url: "/sessions",
    records: { sessions: [], photos: [] },
    openForm: () => pressButton("Log a past session"),
    field: ["Title", "Red hull"],
    saveLabel: "Save session",
    expectedData: { sessions: [{ title: "Red hull" }], drafts: [] },
  },
  {
    name: "session edit",
    url: `/sessions/${SESSION.id}/edit`,
    field: ["Notes", "Windy"],
    saveLabel: "Save session",
    expectedData: { sessions: [{ notes: "Windy" }] },
  },
  {
    name: "profile",
    url: "/settings/profile",
    field: ["Your name", "Mara Silva"],
    saveLabel: "Save",
    expectedData: { profile: { displayName: "Mara Silva" } },
  },
  {
    name: "artist statement",
    url: "/portfolio/statement",
    field: ["Artist statement", "I paint harbours."],
    saveLabel: "Save",
    expectedData: { profile: { artistStatement: "I paint harbours." } },
  },
  {
    name: "piece details",
    url: `/portfolio/pieces/${PIECE.id}`,
    field: ["Surface", "linen"],
    saveLabel: "Save",
    expectedData: { photos: [{ artworkSurface: "linen" }] },
  },
  {
    name: "new collection",
    url: "/portfolio",
    records: { collections: [] },
    openForm: () => pressButton("New collection"),
    field: ["Name", "Still life"],
    saveLabel: "Save",
    expectedData: { collections: [{ name: "Still life" }] },
  },
  {
    name: "collection rename",
    url: "/portfolio",
    openForm: async () => {
      await pressControl("radio", "Coast");
      await pressButton("Edit collection");
      await pressButton("Rename");
    },
    field: ["Name", "Harbours"],
    saveLabel: "Save",
    expectedData: { collections: [{ name: "Harbours" }] },
  },
  {
    name: "new spot",
    url: "/spots/new",
    records: { spots: [] },
    field: ["Name", "Tram stop"],
    saveLabel: "Save spot",
    expectedData: { spots: [{ name: "Tram stop" }] },
  },
  {
    name: "spot edit",
    url: `/spots/${SPOT.id}/edit`,
    field: ["Notes", "Shade until eleven"],
    saveLabel: "Save spot",
    expectedData: { spots: [{ notes: "Shade until eleven" }] },
  },
  {
    name: "new goal",
    url: "/goals/new",
    records: { goals: [] },
    field: ["Target", "7"],
    saveLabel: "Save goal",
    expectedData: { goals: [{ target: 7 }] },
  },
  {
    name: "goal edit",
    url: `/goals/${GOAL.id}/edit`,
    field: ["Target", "7"],
    saveLabel: "Save goal",
    expectedData: { goals: [{ target: 7 }] },
  },
];

// Each failed write logs a warning.
beforeAll(() => jest.spyOn(console, "warn").mockImplementation());

it.each(FORM_CASES)(
  "the $name form keeps its text through a failed save",
  async ({ url, records, openForm, field: [label, text], saveLabel, expectedData }) => {
    const device = await renderWithRecords(url, records);
    await openForm?.();
    setDiskFull(device, true);

    await fillField(label, text);
    await pressButton(saveLabel);
    expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);

    setDiskFull(device, false);
    await pressButton(saveLabel);
    expect(await readStoredData(device)).toMatchObject(expectedData);
  },
);

it("the session form keeps a picked palette through a failed save", async () => {
  const device = await renderWithRecords(`/sessions/${SESSION.id}/edit`, { photos: [] });
  setDiskFull(device, true);
  await pressButton("Pick colours");
  await pressControl("checkbox", "Ultramarine");
  await pressButton("Done");
  await pressButton("Save session");

  setDiskFull(device, false);
  await pressButton("Save session");

  expect(await readStoredData(device)).toMatchObject({ sessions: [{ palette: ["#2a3a9f"] }] });
});

it("onboarding keeps every step's answer through a failed save", async () => {
  const device = createSignedOutDevice();
  await launchApp(device);
  await signInWithCode(device);
  setDiskFull(device, true);
  await fillField("Your name", "Inês");
  await pressButton("Continue");
  await pressControl("checkbox", "Gouache");
  await pressButton("Continue");
  await pressControl("radio", /2 hours a week/);
  await pressButton("Continue");

  await pressButton("Not now");
  expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();

  setDiskFull(device, false);
  await pressButton("Not now");
  await advanceTime(5000);
  expect(device.api.getAccount(TEST_EMAIL).getRecords()).toMatchObject({
    profile: { displayName: "Inês", media: ["gouache"] },
    goals: [{ target: 2 }],
  });
});

it("sign-in reports that the account could not be stored", async () => {
  const device = createSignedOutDevice();
  await launchApp(device);
  setDiskFull(device, true);

  await signInWithCode(device);

  expect(await screen.findByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
});

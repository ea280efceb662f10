import { buildDraft, buildSession, buildSpot } from "@test/builders/records";
import { fillField, pressButton, pressControl, relaunchApp, renderApp } from "@test/render-app";
import { readSessions, saveNewSession } from "@test/session-steps";
import type { DeviceOptions } from "@test/test-device";
import { fireEvent, screen } from "@testing-library/react-native";

const endedDraft = buildDraft({ endedAt: "2027-06-12T08:55:00.000Z" });

const openForm = (options: DeviceOptions = {}) =>
  renderApp("/drafts/timer", { drafts: [endedDraft], ...options });

const typeTheme = async (text: string) => {
  await pressButton("Add a theme");
  await fillField("Theme", text);
  await pressButton("Add");
};

it("saves every field", async () => {
  const spot = buildSpot();
  const device = await openForm({ spots: [spot] });

  await fillField("Title", " Low tide ");
  await pressControl("radio", "Gouache");
  await pressButton("Pick colours");
  await pressControl("checkbox", "Ultramarine");
  await pressButton("Done");
  await pressControl("checkbox", "water");
  await pressControl("radio", "Indoor");
  await pressButton("No spot");
  await pressControl("radio", /Harbour wall/);
  await fillField("Notes", "Windy");
  await saveNewSession();

  expect(await readSessions(device)).toMatchObject([
    {
      title: "Low tide",
      medium: "gouache",
      palette: ["#2a3a9f"],
      themes: ["water"],
      setting: "indoor",
      spotId: spot.id,
      notes: "Windy",
      durationMin: 25,
    },
  ]);
});

it("keeps the form through a kill", async () => {
  const device = await openForm();
  await fillField("Notes", "Left the hull for last");
  await pressControl("radio", "Ink");

  await relaunchApp(device);

  expect(await screen.findByLabelText("Notes")).toHaveDisplayValue("Left the hull for last");
  expect(screen.getByRole("radio", { name: "Ink" })).toBeChecked();
});

it("removes the failure message when a second save succeeds", async () => {
  const warnSpy = jest.spyOn(console, "warn").mockImplementation();
  const { services } = await openForm({ isOnline: false });
  services.databases.isDiskFull = true;
  await pressButton("Save session");
  await screen.findByText(/That was not saved/);

  services.databases.isDiskFull = false;
  await pressButton("Save session");

  expect(await screen.findByText("Session saved")).toBeOnTheScreen();
  expect(screen.queryByText(/That was not saved/)).not.toBeOnTheScreen();
  warnSpy.mockRestore();
});

it("saves once on a double tap", async () => {
  const device = await openForm();
  const saveButton = await screen.findByRole("button", { name: "Save session" });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await pressButton("Done");

  expect(await readSessions(device)).toHaveLength(1);
});

it.each([
  ["Title", 81, "Use 80 characters or fewer"],
  ["Notes", 2001, "Use 2000 characters or fewer"],
])("refuses %s of %i characters", async (label, length, expectedMessage) => {
  const device = await openForm();

  await fillField(label, "a".repeat(length));
  await pressButton("Save session");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readSessions(device)).toEqual([]);
});

it("lists the user's media first", async () => {
  await openForm({ profile: { media: ["watercolour", "pastel", "ink"] } });

  const chips = await screen.findAllByText(/^(Watercolour|Oil|Ink|Pastel)$/);

  expect(chips.map((chip) => chip.props.children)).toEqual(["Watercolour", "Pastel", "Ink", "Oil"]);
});

describe("themes", () => {
  it("suggests the themes of earlier sessions", async () => {
    await openForm({ sessions: [buildSession({ themes: ["trams"] })] });

    expect(await screen.findByRole("checkbox", { name: "trams" })).not.toBeChecked();
  });

  it("merges typed themes with the chips", async () => {
    const device = await openForm();
    await pressControl("checkbox", "trees");

    await typeTheme("TREES , Boats");
    await saveNewSession();

    expect(await readSessions(device)).toMatchObject([{ themes: ["trees", "boats"] }]);
  });

  it("keeps the chip of a typed theme that is deselected", async () => {
    await openForm();
    await typeTheme("boats");

    await pressControl("checkbox", "boats");

    expect(screen.getByRole("checkbox", { name: "boats" })).not.toBeChecked();
  });

  it("keeps typed text when the dialog is dismissed", async () => {
    await openForm();
    await pressButton("Add a theme");
    await fillField("Theme", "boats");

    await pressButton("Dismiss");
    await pressButton("Add a theme");

    expect(screen.getByLabelText("Theme")).toHaveDisplayValue("boats");
  });

  it("refuses a theme of 25 characters", async () => {
    await openForm();

    await typeTheme("a".repeat(25));

    expect(screen.getByText("Use 24 characters or fewer for each theme")).toBeOnTheScreen();
  });

  it("refuses an eleventh theme", async () => {
    await openForm({ drafts: [{ ...endedDraft, themes: [..."abcdefghij"] }] });

    await pressControl("checkbox", "water");

    expect(screen.getByText("A session can have up to 10 themes")).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: "water" })).not.toBeChecked();
  });
});

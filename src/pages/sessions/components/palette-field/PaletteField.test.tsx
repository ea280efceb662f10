import {
  addFromLibrary,
  buildSessionWithPhotos,
  buildTwoColorJpeg,
  layOutFrames,
  performPan,
  SESSION_FORM_URL,
} from "@test/photo-screens";
import { pressButton, pressControl, renderApp } from "@test/render-app";
import { listSessions } from "@test/test-store";
import { act, fireEvent, screen } from "@testing-library/react-native";

const renderForm = () => renderApp(SESSION_FORM_URL, buildSessionWithPhotos([]));

const renderFormWithPhoto = async () =>
  addFromLibrary(await renderForm(), [{ bytes: buildTwoColorJpeg() }]);

/** The photo is shown at 400 x 300 points. */
const renderEyedropper = async () => {
  await renderFormWithPhoto();
  await pressButton("Pick colours");
  await layOutFrames();
};

const pickFromGrid = async (paintNames: string[]) => {
  await pressButton("Pick colours");
  for (const name of paintNames) {
    await pressControl("checkbox", name);
  }
};

const listSwatchNames = () =>
  screen
    .queryAllByLabelText(/^Remove /)
    .map(({ props }) => props.accessibilityLabel.replace("Remove ", ""));

describe("colour grid", () => {
  it("saves the chosen paints with the session", async () => {
    const { store } = await renderForm();
    await pickFromGrid(["Ultramarine", "Burnt sienna"]);
    await pressButton("Done");

    await pressButton("Save session");

    expect(await store.read(listSessions)).toMatchObject([{ palette: ["#2a3a9f", "#97482a"] }]);
  });

  it("returns to the form, and no further, when Done is tapped twice", async () => {
    await renderForm();
    await pickFromGrid([]);
    const doneButton = screen.getByRole("button", { name: "Done" });

    act(() => {
      fireEvent.press(doneButton);
      fireEvent.press(doneButton);
    });

    expect(await screen.findByRole("button", { name: "Save session" })).toBeOnTheScreen();
  });

  it("removes a paint that is tapped again", async () => {
    await renderForm();

    await pickFromGrid(["Indigo", "Coral", "Indigo"]);

    expect(listSwatchNames()).toEqual(["Coral"]);
  });

  it("says that the palette is full instead of taking a seventh paint", async () => {
    await renderForm();

    await pickFromGrid([
      "Indigo",
      "Coral",
      "Viridian",
      "Magenta",
      "Celadon",
      "Lavender",
      "Sap green",
    ]);

    expect(screen.getByRole("checkbox", { name: "Sap green" })).not.toBeChecked();
    expect(screen.getByText(/Your palette is full/)).toBeOnTheScreen();
  });

  it("asks before it discards the chosen paints", async () => {
    await renderForm();
    await pickFromGrid(["Indigo"]);
    await pressButton("Close");

    await pressButton("Discard changes");

    expect(listSwatchNames()).toEqual([]);
  });
});

it("removes a tapped swatch in the form", async () => {
  await renderForm();
  await pickFromGrid(["Indigo", "Coral"]);
  await pressButton("Done");

  await pressButton("Remove Indigo");

  expect(listSwatchNames()).toEqual(["Coral"]);
});

describe("eyedropper", () => {
  it("keeps the colour where the finger lifts", async () => {
    await renderEyedropper();

    await performPan("eyedropper-pan", { x: 300, y: 150 });

    expect(listSwatchNames()).toEqual(["colour near Ultramarine"]);
  });

  it("keeps nothing when the finger lifts outside the photo", async () => {
    await renderEyedropper();

    await performPan("eyedropper-pan", { x: 300, y: 320 });

    expect(listSwatchNames()).toEqual([]);
  });
});

describe("Suggest from photo", () => {
  it("proposes the distinct colours of the cover", async () => {
    await renderFormWithPhoto();

    await pressButton("Suggest from photo");

    expect(listSwatchNames()).toEqual(["colour near Vermilion", "colour near Ultramarine"]);
  });

  it("says so when the photo has no further colour", async () => {
    await renderFormWithPhoto();
    await pressButton("Suggest from photo");

    await pressButton("Suggest from photo");

    expect(screen.getByText("Your palette already has this photo's colours.")).toBeOnTheScreen();
  });

  it("is not offered without a photo", async () => {
    await renderForm();

    expect(await screen.findByRole("button", { name: "Pick colours" })).toBeOnTheScreen();
    expect(screen.queryByText("Suggest from photo")).toBeNull();
  });
});

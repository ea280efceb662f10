import { readFile } from "node:fs/promises";
import { FREE_DEMO_ACCOUNT } from "@dev/demo/demo-accounts";
import { expect, type Locator, type Page, test } from "@playwright/test";
import sharp, { type Sharp } from "sharp";
import { seedAccountCopy, signInWithPassword } from "./support/accounts";
import {
  drawQuadrants,
  drawSvg,
  getChannelError,
  QUADRANT_COLORS,
  type Rgb,
  readPixel,
} from "./support/images";

const MAX_CHANNEL_ERROR = 4;

let page: Page;

const pressButton = (name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).last().click();

const getTiles = () => page.getByRole("button", { name: /^Photo \d+ of/ });

const expectColor = (actual: number[], expected: Rgb) =>
  expect(getChannelError(actual, expected), `${actual} against ${expected}`).toBeLessThanOrEqual(
    MAX_CHANNEL_ERROR,
  );

/** Every image arrives as "photo.jpg", whatever its format. */
const addPhoto = async (image: Sharp) => {
  const tileCount = await getTiles().count();
  await pressButton("Add photo");
  const chooser = page.waitForEvent("filechooser");
  await pressButton(/^Choose from library/);
  const file = { name: "photo.jpg", mimeType: "image/jpeg", buffer: await image.toBuffer() };
  await (await chooser).setFiles(file);
  await expect(getTiles()).toHaveCount(tileCount + 1);
};

const viewPhoto = async (image: Sharp) => {
  await addPhoto(image);
  await getTiles().last().click();
};

const sharePhoto = async () => {
  const download = page.waitForEvent("download");
  await pressButton("Share");
  return readFile(await (await download).path());
};

/** Moves the mouse to fractions of an element's width and height. */
const moveMouse = async (element: Locator, x: number, y: number) => {
  const box = await element.evaluate((node) => node.getBoundingClientRect().toJSON());
  await page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 8 });
};

const pickColor = async (x: number, y: number) => {
  await pressButton("Pick colours");
  const photo = page.getByRole("img", { name: "Photo to pick colours from" });
  await photo.hover();
  await page.mouse.down();
  await moveMouse(photo, x, y);
  await expect(page.getByTestId("magnifier")).toBeVisible();
  await page.mouse.up();
  const color = await page.getByTestId("swatch").evaluate((node) => node.style.backgroundColor);
  return color.match(/\d+/g)?.map(Number) ?? [];
};

// The tests share one signed-in page. Each adds its own photos to one session, which holds 12.
test.beforeAll(async ({ browser }) => {
  page = await browser.newPage();
  const email = await seedAccountCopy({ ...FREE_DEMO_ACCOUNT, isPremium: true, sessions: [] });
  await signInWithPassword(page, email);
  await pressButton("Log a past session");
  await page.getByRole("button", { name: "Add photo" }).waitFor();
});

test.afterEach(async () => {
  const hasUnsavedSwatch = await page.getByTestId("swatch").first().isVisible();
  if (hasUnsavedSwatch || (await page.getByTestId("photo-pager").isVisible())) {
    await pressButton("Close");
  }
  if (hasUnsavedSwatch) {
    await pressButton("Discard changes");
  }
});

test.afterAll(() => page.close());

test("reorders photos by holding and dragging one", async () => {
  await addPhoto(drawQuadrants(200, 100).jpeg());
  await addPhoto(drawQuadrants(100, 200).jpeg());
  const firstTile = page.getByRole("button", { name: /^Photo 1 of/ });
  const secondTile = page.getByRole("button", { name: /^Photo 2 of/ });
  const draggedUri = await firstTile.locator("img").getAttribute("src");
  const restingBox = await firstTile.boundingBox();

  await firstTile.hover();
  await page.mouse.down();
  await expect.poll(() => firstTile.boundingBox()).not.toEqual(restingBox);
  await moveMouse(secondTile, 0.7, 0.5);
  await page.mouse.up();

  await expect(secondTile.locator("img")).toHaveAttribute("src", draggedUri ?? "");
  await expect(page.getByTestId("photo-pager")).toBeHidden();
});

test("stores a 4032x3024 JPEG with EXIF orientation 6 as an upright 1536x2048", async () => {
  await viewPhoto(drawQuadrants(4032, 3024).withMetadata({ orientation: 6 }).jpeg());

  const file = await sharePhoto();

  const { width, height, orientation } = await sharp(file).metadata();
  expect({ width, height, orientation }).toEqual({
    width: 1536,
    height: 2048,
    orientation: undefined,
  });
  expectColor(await readPixel(file, 100, 100), QUADRANT_COLORS.bottomLeft);
});

test("does not enlarge a small image", async () => {
  await viewPhoto(drawQuadrants(640, 480).jpeg());

  const file = await sharePhoto();

  expect(await sharp(file).metadata()).toMatchObject({ width: 640, height: 480 });
});

for (const format of ["png", "webp"] as const) {
  test(`re-encodes a ${format} file that is named .jpg as JPEG`, async () => {
    await viewPhoto(drawQuadrants(640, 480).toFormat(format));

    const file = await sharePhoto();

    expect(await sharp(file).metadata()).toMatchObject({ format: "jpeg" });
    expectColor(await readPixel(file, 100, 100), QUADRANT_COLORS.topLeft);
  });
}

test("puts black lines from a transparent PNG on white", async () => {
  await viewPhoto(drawSvg(400, 300, '<rect y="140" width="400" height="20" />').png());

  const file = await sharePhoto();

  expectColor(await readPixel(file, 200, 150), [0, 0, 0]);
  expectColor(await readPixel(file, 200, 50), [255, 255, 255]);
});

test("shares a geotagged photo with its colours and without its GPS tags", async () => {
  const gpsTags = { GPSLatitudeRef: "N", GPSLatitude: "38/1 42/1 20/1" };
  await viewPhoto(drawQuadrants(640, 480).withExif({ IFD3: gpsTags }).jpeg());

  const file = await sharePhoto();

  expect((await sharp(file).metadata()).exif).toBeUndefined();
  expectColor(await readPixel(file, 100, 100), QUADRANT_COLORS.topLeft);
});

test("reads a flat patch with the eyedropper on a letterboxed photo", async () => {
  await addPhoto(drawQuadrants(2400, 800).jpeg({ quality: 95 }));

  const color = await pickColor(0.53, 0.45);

  expectColor(color, QUADRANT_COLORS.topRight);
});

test("reads a flat patch with the eyedropper on a rotated photo", async () => {
  await addPhoto(drawQuadrants(2400, 1200).withMetadata({ orientation: 6 }).jpeg({ quality: 95 }));

  const color = await pickColor(0.53, 0.47);

  expectColor(color, QUADRANT_COLORS.topLeft);
});

test("suggests six colours from a painting", async () => {
  await addPhoto(sharp("dev/demo/art/harbour-oil.jpg"));
  await pressButton("Pick colours");
  await page.getByRole("img", { name: "Photo to pick colours from" }).waitFor();

  await pressButton("Suggest from photo");

  await expect(page.getByTestId("swatch")).toHaveCount(6);
});

test("crops a rotated photo to a dragged corner", async () => {
  await viewPhoto(drawQuadrants(1000, 800).jpeg({ quality: 95 }));
  await pressButton("Crop");
  await pressButton("Rotate");

  await page.getByRole("slider", { name: "Bottom right corner" }).hover();
  await page.mouse.down();
  await moveMouse(page.getByRole("img", { name: "Photo to crop" }), 0.4, 0.25);
  await page.mouse.up();
  await pressButton("Save photo");

  const file = await sharePhoto();
  const { width, height } = await sharp(file).metadata();
  expect(width / 800).toBeCloseTo(0.4);
  expect(height / 1000).toBeCloseTo(0.25);
  expectColor(await readPixel(file, width - 1, height - 1), QUADRANT_COLORS.bottomLeft);
});

import { buildPhoto, buildSession, buildSpot } from "@test/builders/records";
import { pressButton, pressControl } from "@test/render-app";
import { renderMapApp } from "@test/render-map";
import { screen } from "@testing-library/react-native";
import type { PhotoType } from "@/domain/records/photo";

const SPOT = buildSpot();
const SPOT_URL = `/spots/${SPOT.id}`;

const buildVisit = (title: string, date: string, photoType: PhotoType = "finished") => {
  const session = buildSession({ title, spotId: SPOT.id, startedAt: `${date}T08:00:00.000Z` });
  return { session, photo: buildPhoto({ sessionId: session.id, photoType }) };
};

const VISITS = [
  buildVisit("First try", "2026-10-14"),
  buildVisit("Scouting", "2027-06-11", "scene"),
  buildVisit("Masts", "2027-03-09"),
  buildVisit("Red hull", "2027-05-02"),
];

const renderVisits = (url: string, isPremium: boolean, visits = VISITS) =>
  renderMapApp(url, {
    isPremium,
    spots: [SPOT],
    sessions: visits.map(({ session }) => session),
    photos: visits.map(({ photo }) => photo),
  });

const listArtworkLabels = () =>
  screen.queryAllByLabelText(/^(Then|Now):/).map((artwork) => artwork.props["aria-label"]);

it("sets the first artwork beside the latest on the spot, ignoring a photo of the scene", async () => {
  await renderVisits(SPOT_URL, true);

  expect(listArtworkLabels()).toEqual([
    "Then: First try, 14 Oct 2026",
    "Now: Red hull, 2 May 2027",
  ]);
});

it("asks for another visit while only one has artwork", async () => {
  await renderVisits(SPOT_URL, true, VISITS.slice(0, 2));

  expect(screen.getByText("Come back and paint it again")).toBeOnTheScreen();
});

it("gives the time between the two visits", async () => {
  await renderVisits(SPOT_URL, true);

  await pressButton("Compare");

  expect(await screen.findByText("7 months apart")).toBeOnTheScreen();
});

it.each([
  ["Then", ["Then: Masts, 9 Mar 2027", "Now: Red hull, 2 May 2027"]],
  ["Now", ["Then: First try, 14 Oct 2026", "Now: Masts, 9 Mar 2027"]],
])("puts a chosen visit on the side %s", async (side, expectedLabels) => {
  await renderVisits(`${SPOT_URL}/compare`, true);

  await pressControl("radio", `Choose the visit for “${side}”`);
  await pressControl("radio", "Masts, 9 Mar 2027");

  expect(listArtworkLabels()).toEqual(expectedLabels);
});

it("is locked for a free user who follows a link", async () => {
  await renderVisits(`${SPOT_URL}/compare`, false);

  expect(screen.getByRole("button", { name: "Unlock with Premium" })).toBeOnTheScreen();
  expect(listArtworkLabels()).toEqual([]);
});

it("highlights itself on the paywall", async () => {
  await renderVisits(SPOT_URL, false);

  await pressButton("Unlock with Premium");

  expect(screen.getByLabelText(/Needs Premium: Then and now/)).toBeOnTheScreen();
});

it("opens after a purchase", async () => {
  await renderVisits(SPOT_URL, false);
  await pressButton("Unlock with Premium");

  await pressButton("Get Premium");

  expect(await screen.findByRole("radio", { name: "Masts, 9 Mar 2027" })).toBeOnTheScreen();
});

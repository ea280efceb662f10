import { buildPhoto, buildSession } from "@test/builders/records";
import { findOutermostVisits, listArtworkVisits, replaceVisit } from "./spot-visits";

const buildVisit = (title: string, date: string) => ({
  session: buildSession({ title, startedAt: `${date}T09:00:00.000Z` }),
  artwork: buildPhoto(),
});

const JANUARY = buildVisit("January", "2027-01-10");
const MARCH = buildVisit("March", "2027-03-10");
const MAY = buildVisit("May", "2027-05-10");

describe("listArtworkVisits", () => {
  it("leaves out a visit that has only a photo of the scene", () => {
    const visit = {
      session: buildSession(),
      photos: [buildPhoto({ photoType: "scene" })],
      spotName: null,
    };

    expect(listArtworkVisits([visit])).toEqual([]);
  });

  it("keeps a visit whose only photo is a starred scene", () => {
    const photos = [buildPhoto({ photoType: "scene", inPortfolio: true })];

    expect(listArtworkVisits([{ session: buildSession(), photos, spotName: null }])).toHaveLength(
      1,
    );
  });

  it("prefers a finished piece to a later progress photo", () => {
    const photos = [buildPhoto({ photoType: "finished" }), buildPhoto({ photoType: "progress" })];

    const [visit] = listArtworkVisits([{ session: buildSession(), photos, spotName: null }]);

    expect(visit?.artwork.photoType).toBe("finished");
  });
});

describe("findOutermostVisits", () => {
  it("pairs the first visit with the latest", () => {
    expect(findOutermostVisits([MAY, MARCH, JANUARY])).toEqual({ earlier: JANUARY, later: MAY });
  });

  it("does not pair a visit with itself", () => {
    expect(findOutermostVisits([MAY])).toBeNull();
  });
});

describe("replaceVisit", () => {
  const pair = { earlier: JANUARY, later: MARCH };

  it("replaces the given side", () => {
    expect(replaceVisit(pair, "later", MAY)).toEqual({ earlier: JANUARY, later: MAY });
  });

  it("swaps the sides when the new earlier visit is the later one", () => {
    expect(replaceVisit(pair, "earlier", MAY)).toEqual({ earlier: MARCH, later: MAY });
  });

  it("keeps the pair when the visit is already on the other side", () => {
    expect(replaceVisit(pair, "earlier", MARCH)).toEqual(pair);
  });
});

import { buildSpotSummary } from "@test/builders/spot-summary";
import { findLastSpot } from "./spot-summary";

describe("findLastSpot", () => {
  const newestSpot = buildSpotSummary({ name: "Newest", createdAt: "2027-06-01T09:00:00.000Z" });

  it("prefers the last visited spot to a newer one", () => {
    const spots = [
      newestSpot,
      buildSpotSummary({ name: "February", lastVisitAt: "2027-02-01T09:00:00.000Z" }),
      buildSpotSummary({ name: "March", lastVisitAt: "2027-03-01T09:00:00.000Z" }),
    ];

    expect(findLastSpot(spots)?.name).toBe("March");
  });

  it("returns the newest spot when none was visited", () => {
    expect(findLastSpot([buildSpotSummary(), newestSpot])?.name).toBe("Newest");
  });
});

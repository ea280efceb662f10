import { buildPhoto, buildSession } from "@test/builders/records";
import { buildWeekDays } from "./week-days";

it("prefers a day's session with a photo to a later one without", () => {
  const previews = [
    {
      session: buildSession({ title: "Evening", startedAt: "2027-06-08T18:00:00.000Z" }),
      photos: [],
      spotName: null,
    },
    {
      session: buildSession({ title: "Morning", startedAt: "2027-06-08T08:00:00.000Z" }),
      photos: [buildPhoto()],
      spotName: null,
    },
  ];

  const [, tuesday] = buildWeekDays("2027-06-07", previews);

  expect(tuesday?.preview?.session.title).toBe("Morning");
});

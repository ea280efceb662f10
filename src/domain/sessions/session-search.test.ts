import { buildSession } from "@test/builders/records";
import { searchSessions } from "./session-search";

const sessions = [
  buildSession({ title: "Praça do Comércio", notes: "Too much ochre" }),
  buildSession({ title: "100% cotton" }),
  buildSession({ title: "study_2" }),
  buildSession({ title: "St Mary’s" }),
  buildSession({ title: "Αθήνα" }),
];

it.each([
  ["PRACA", ["Praça do Comércio"]],
  ["come\u0301rcio", ["Praça do Comércio"]],
  ["  ochre   praça ", ["Praça do Comércio"]],
  ["ΑΘΗΝΑ", ["Αθήνα"]],
  ["%", ["100% cotton"]],
  ["_", ["study_2"]],
  ["mary's", ["St Mary’s"]],
  [".*", []],
  ["ochre cotton", []],
])("searches for %j", (searchText, expectedTitles) => {
  const matches = searchSessions(sessions, searchText);

  expect(matches.map(({ title }) => title)).toEqual(expectedTitles);
});

it("keeps every session for blank text", () => {
  expect(searchSessions(sessions, "  ")).toHaveLength(5);
});

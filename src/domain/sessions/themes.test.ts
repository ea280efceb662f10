import { addThemes, findThemesError } from "./themes";

it.each([
  ["Trees", ["trees"]],
  ["trees ", ["trees"]],
  ["TREES", ["trees"]],
  ["Still  Life", ["trees", "still life"]],
  ["boats, Sky,,", ["trees", "boats", "sky"]],
  ["#boats #sky", ["trees", "boats", "sky"]],
  ["CAFE\u0301S, caf\u00e9s", ["trees", "caf\u00e9s"]],
])("adds %j to the theme trees", (text, expectedThemes) => {
  expect(addThemes(["trees"], text)).toEqual(expectedThemes);
});

it.each([
  ["10 themes", [..."abcdefghij"], null],
  ["11 themes", [..."abcdefghijk"], "tooMany"],
  ["24 characters", ["a".repeat(24)], null],
  ["25 characters", ["a".repeat(25)], "tooLong"],
])("validates %s", (_, themes, expectedError) => {
  expect(findThemesError(themes)).toBe(expectedError);
});

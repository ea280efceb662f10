import { screen } from "@testing-library/react-native";

/** Returns the titles of the portfolio's tiles, whose labels read "title, date, medium". */
export const listPieceTitles = (): string[] =>
  screen
    .queryAllByRole("button", { name: /^[^,]+, \d[^,]+, \w+$/ })
    .map((tile) => tile.props.accessibilityLabel.split(",")[0]);

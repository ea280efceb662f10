import { pressButton, renderApp } from "@test/render-app";
import { screen } from "@testing-library/react-native";

const isHiddenFromTalkBack = (text: string): boolean => {
  let element: typeof screen.root | null = screen.getByText(text, { includeHiddenElements: true });
  while (element !== null && element.props.importantForAccessibility !== "no-hide-descendants") {
    element = element.parent;
  }
  return element !== null;
};

beforeEach(async () => {
  await renderApp("/profile");
  await pressButton("Sign out");
});

it("hides the screen behind it from TalkBack", () => {
  expect(isHiddenFromTalkBack("Appearance")).toBe(true);
});

it("exposes its own content to TalkBack", () => {
  expect(isHiddenFromTalkBack("Sign out?")).toBe(false);
});

it("exposes the screen to TalkBack again when it closes", async () => {
  await pressButton("Cancel");

  expect(isHiddenFromTalkBack("Appearance")).toBe(false);
});

import { addSwatch } from "./add-swatch";

it("adds a colour at the end", () => {
  expect(addSwatch(["#111111"], "#222222")).toEqual(["#111111", "#222222"]);
});

it("does not add a colour twice", () => {
  expect(addSwatch(["#111111"], "#111111")).toEqual(["#111111"]);
});

it("does not add a seventh colour", () => {
  const palette = ["#111111", "#222222", "#333333", "#444444", "#555555", "#666666"];

  expect(addSwatch(palette, "#777777")).toEqual(palette);
});

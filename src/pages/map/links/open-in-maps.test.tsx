import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { openInMaps } from "./open-in-maps";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

it.each([
  ["ios", "https://maps.apple.com/?ll=38.7,-9.15&q=Caf%C3%A9%20%26%20quay%20%28east%29"],
  ["android", "geo:38.7,-9.15?q=38.7,-9.15(Caf%C3%A9%20%26%20quay%20%28east%29)"],
] as const)("links to the maps app on %s with the name escaped", (platform, expectedUrl) => {
  jest.replaceProperty(Platform, "OS", platform);

  openInMaps({ name: "Café & quay (east)", lat: 38.7, lng: -9.15 });

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

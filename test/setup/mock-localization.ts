jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB", regionCode: "GB", measurementSystem: "metric" }],
  getCalendars: () => [{ timeZone: "Europe/London", uses24hourClock: true }],
}));

import fs from "node:fs";
import createAppConfig from "../app.config";

jest.mock("tsx/cjs", () => ({}));

const setEnvironment = (NODE_ENV: "development" | "production", apiUrl?: string) => {
  delete process.env.EXPO_PUBLIC_API_URL;
  Object.assign(process.env, { NODE_ENV }, apiUrl !== undefined && { EXPO_PUBLIC_API_URL: apiUrl });
};

describe("app config", () => {
  it.each([undefined, "", "api.pochade.test", "http://api.pochade.test"])(
    "refuses a production build whose EXPO_PUBLIC_API_URL is %p",
    (apiUrl) => {
      setEnvironment("production", apiUrl);

      expect(createAppConfig).toThrow("A production build needs EXPO_PUBLIC_API_URL");
    },
  );

  it("refuses a production build that has a .env.production file", () => {
    setEnvironment("production", "https://api.pochade.test");
    jest.spyOn(fs, "existsSync").mockReturnValueOnce(true);

    expect(createAppConfig).toThrow("Native builds do not read .env.production");
  });

  it("passes an https URL to a production build", () => {
    setEnvironment("production", "https://api.pochade.test");

    expect(createAppConfig().extra).toEqual({ apiUrl: "https://api.pochade.test" });
  });

  it("removes a trailing slash from the URL", () => {
    setEnvironment("production", "https://api.pochade.test/");

    expect(createAppConfig().extra).toEqual({ apiUrl: "https://api.pochade.test" });
  });

  it("accepts a development build without EXPO_PUBLIC_API_URL", () => {
    setEnvironment("development");

    expect(createAppConfig().name).toBe("Pochade");
  });
});

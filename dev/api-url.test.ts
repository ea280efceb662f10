import { resolveApiUrl } from "./api-url";

describe("resolveApiUrl", () => {
  it.each([
    ["http://localhost:3000", "192.168.1.20:8081", "http://192.168.1.20:3000"],
    ["http://127.0.0.1:4000", "192.168.1.20:8081", "http://192.168.1.20:4000"],
    ["https://staging.pochade.test", "192.168.1.20:8081", "https://staging.pochade.test"],
    ["http://localhost:3000", undefined, "http://localhost:3000"],
  ])("resolves %s with Metro at %s to %s", (apiUrl, metroHostUri, expectedUrl) => {
    expect(resolveApiUrl(apiUrl, metroHostUri)).toBe(expectedUrl);
  });
});

import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

const projectDirectory = mkdtempSync(join(tmpdir(), "pochade-prebuild-"));

const readGeneratedFile = (path: string): string =>
  readFileSync(join(projectDirectory, path), "utf8");

const listCaptures = (path: string, pattern: RegExp): (string | undefined)[] =>
  Array.from(readGeneratedFile(path).matchAll(pattern), ([, capture]) => capture);

beforeAll(() => {
  for (const name of ["app.config.ts", "package.json"]) {
    cpSync(name, join(projectDirectory, name));
  }
  for (const name of ["assets", "node_modules", "src"]) {
    symlinkSync(resolve(name), join(projectDirectory, name));
  }
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: "1" },
    stdio: "pipe",
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("the generated iOS project", () => {
  it("links MapLibre's native library", () => {
    expect(readGeneratedFile("ios/Podfile")).toContain("$MLRN.post_install(installer)");
  });

  it("has a usage description for each permission in use, and for no other", () => {
    const permissionNames = listCaptures("ios/Pochade/Info.plist", /NS(\w+)UsageDescription/g);

    expect(permissionNames).toEqual([
      "Camera",
      "LocalNetwork",
      "LocationWhenInUse",
      "PhotoLibraryAdd",
      "PhotoLibrary",
    ]);
  });

  // The build phase deletes the description only while it has the development client's own text.
  it("strips the local network permission from a release", () => {
    expect(readGeneratedFile("ios/Pochade.xcodeproj/project.pbxproj")).toContain(
      "Delete :NSLocalNetworkUsageDescription",
    );
    expect(readGeneratedFile("ios/Pochade/Info.plist")).toMatch(
      /NSLocalNetworkUsageDescription<\/key>\s*<string>Expo Dev Launcher/,
    );
  });

  it("has no push entitlement", () => {
    expect(readGeneratedFile("ios/Pochade/Pochade.entitlements")).not.toContain("aps-environment");
  });
});

describe("the generated Android project", () => {
  const manifestPath = "android/app/src/main/AndroidManifest.xml";

  it("declares only permissions that are in use", () => {
    const permissionNames = listCaptures(
      manifestPath,
      /<uses-permission android:name="([\w.]+)"(?! tools:node="remove")/g,
    );

    expect(permissionNames).toEqual([
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it.each([
    "android.permission.READ_APP_BADGE",
    "android.permission.USE_BIOMETRIC",
    "android.permission.WAKE_LOCK",
    "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  ])("removes %s, which a library's dependency declares", (permissionName) => {
    expect(readGeneratedFile(manifestPath)).toContain(`"${permissionName}" tools:node="remove"`);
  });
});

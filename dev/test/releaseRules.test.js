import assert from "node:assert/strict";
import { test } from "node:test";
import { findAndroidProblems, findBundleProblems, findIosProblems } from "../release/rules.js";

const MICROPHONE = "android.permission.RECORD_AUDIO";
const LOCATION = "android.permission.ACCESS_FINE_LOCATION";

function declarePermission(name, attributes) {
  return [{ $: { "android:name": name, ...attributes } }];
}

function checkAndroid({ appManifest = {}, libraryManifest = {} }) {
  return findAndroidProblems({
    appManifest,
    libraryManifests: [libraryManifest],
    gradleProperties: [],
  }).join("\n");
}

function checkIos(infoPlist) {
  return findIosProblems(infoPlist).join("\n");
}

for (const path of ["/dev/seed/logins.js", "/mobile/test/support/phone.js", "/server/src/app.js"]) {
  test(`refuses a bundle that contains ${path}`, () => {
    assert.deepEqual(findBundleProblems(["/mobile/index.js", path]), [
      `The bundle contains ${path}`,
    ]);
  });
}

test("accepts a library's own directory named dev", () => {
  assert.deepEqual(findBundleProblems(["/mobile/index.js", "/node_modules/library/dev/a.js"]), []);
});

test("refuses a source map whose paths have an unknown format", () => {
  assert.deepEqual(findBundleProblems(["index.js"]), [
    "The source map does not list /mobile/index.js",
  ]);
});

test("refuses an unused permission that only a library declares", () => {
  const report = checkAndroid({
    libraryManifest: { "uses-permission": declarePermission(MICROPHONE) },
  });

  assert.match(report, /Unexpected permission android.permission.RECORD_AUDIO/);
});

test("accepts a library's permission that the app removes", () => {
  const report = checkAndroid({
    appManifest: { "uses-permission": declarePermission(MICROPHONE, { "tools:node": "remove" }) },
    libraryManifest: { "uses-permission": declarePermission(MICROPHONE) },
  });

  assert.doesNotMatch(report, /RECORD_AUDIO/);
});

test("refuses a manifest without a permission that the app uses", () => {
  assert.match(checkAndroid({}), /Missing permission android.permission.CAMERA/);
});

test("refuses a permission that two kinds of element declare", () => {
  const appManifest = {
    "uses-permission": declarePermission(LOCATION),
    "uses-permission-sdk-23": declarePermission(LOCATION, { "android:maxSdkVersion": "30" }),
  };

  assert.match(checkAndroid({ appManifest }), /ACCESS_FINE_LOCATION is declared twice/);
});

test("refuses a library that allows cleartext traffic", () => {
  const libraryManifest = { application: [{ $: { "android:usesCleartextTraffic": "true" } }] };

  assert.match(checkAndroid({ libraryManifest }), /usesCleartextTraffic/);
});

test("refuses the default size of AsyncStorage", () => {
  assert.match(checkAndroid({}), /AsyncStorage_db_size_in_MB must be at least 200, got undefined/);
});

test("refuses an unused usage description", () => {
  assert.match(
    checkIos({ NSFaceIDUsageDescription: "DoodhBahi uses Face ID." }),
    /Unexpected usage description NSFaceIDUsageDescription/,
  );
});

test("refuses a library's default usage description", () => {
  assert.match(
    checkIos({ NSCameraUsageDescription: "Allow $(PRODUCT_NAME) to access your camera" }),
    /NSCameraUsageDescription must be the app's own explanation/,
  );
});

test("refuses an exception to App Transport Security", () => {
  assert.match(
    checkIos({ NSAppTransportSecurity: { NSAllowsLocalNetworking: true } }),
    /must not set NSAllowsLocalNetworking/,
  );
});

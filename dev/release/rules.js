// Each exported function returns one message for each problem that it finds.

const ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION", // Android requires it beside the fine location
  "ACCESS_FINE_LOCATION", // Placing a site, and Bluetooth scans before Android 12
  "ACCESS_NETWORK_STATE", // Uploading when the network returns
  "ACCESS_WIFI_STATE", // Read by NetInfo with the network state
  "BLUETOOTH", // Connecting to the hardware box before Android 12
  "BLUETOOTH_ADMIN", // Scanning before Android 12
  "BLUETOOTH_CONNECT", // Connecting to the hardware box
  "BLUETOOTH_SCAN", // Finding the hardware box
  "CAMERA", // Scanning a farmer's code card
  "INTERNET", // The API
  "POST_NOTIFICATIONS", // Collection, payment and message notifications
  "RECEIVE_BOOT_COMPLETED", // Resuming the background inbox poll after a restart
  "VIBRATE", // Feedback at the counter
].map((name) => `android.permission.${name}`);

const IOS_USAGE_KEYS = [
  "NSBluetoothAlwaysUsageDescription",
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription", // Never requested, but the App Store requires it of expo-location
];

const STORAGE_SIZE_PROPERTY = "AsyncStorage_db_size_in_MB";
const MIN_STORAGE_SIZE_MB = 200;
const ENTRY_PATH = "/mobile/index.js";
const NON_RELEASE_PATH_PATTERN = /^\/(dev|server)\/|^\/(mobile|domain)\/(.+\/)?(test|bench)\//;

function compareNames(kind, actualNames, expectedNames) {
  return [
    ...[...new Set(actualNames)]
      .filter((name) => !expectedNames.includes(name))
      .map((name) => `Unexpected ${kind} ${name}`),
    ...expectedNames
      .filter((name) => !actualNames.includes(name))
      .map((name) => `Missing ${kind} ${name}`),
  ];
}

/** Returns the names of the `tagName` elements that remain after Gradle's manifest merge. */
function listMergedNames({ appManifest, libraryManifests }, tagName) {
  const listAttributes = (manifest) => manifest[tagName]?.map(({ $ }) => $) ?? [];
  const removedNames = listAttributes(appManifest)
    .filter((attributes) => attributes["tools:node"] === "remove")
    .map((attributes) => attributes["android:name"]);
  return [appManifest, ...libraryManifests]
    .flatMap(listAttributes)
    .map((attributes) => attributes["android:name"])
    .filter((name) => !removedNames.includes(name));
}

function findPermissionProblems(project) {
  const names = listMergedNames(project, "uses-permission");
  const runtimeOnlyNames = listMergedNames(project, "uses-permission-sdk-23");
  return [
    ...compareNames("permission", [...names, ...runtimeOnlyNames], ANDROID_PERMISSIONS),
    ...runtimeOnlyNames
      .filter((name) => names.includes(name))
      .map((name) => `${name} is declared twice, which Google Play refuses`),
  ];
}

function mayAllowCleartext(manifest) {
  const attributes = manifest.application?.[0].$ ?? {};
  return (
    attributes["android:usesCleartextTraffic"] === "true" ||
    "android:networkSecurityConfig" in attributes
  );
}

export function findAndroidProblems(project) {
  const { appManifest, libraryManifests, gradleProperties } = project;
  const problems = findPermissionProblems(project);
  if ([appManifest, ...libraryManifests].some(mayAllowCleartext))
    problems.push("A manifest sets usesCleartextTraffic or networkSecurityConfig");

  const sizeMb = gradleProperties.find(({ key }) => key === STORAGE_SIZE_PROPERTY)?.value;
  const isStorageLargeEnough = Number(sizeMb) >= MIN_STORAGE_SIZE_MB;
  if (!isStorageLargeEnough)
    problems.push(
      `${STORAGE_SIZE_PROPERTY} must be at least ${MIN_STORAGE_SIZE_MB}, got ${sizeMb}`,
    );
  return problems;
}

export function findIosProblems(infoPlist) {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
  return [
    ...compareNames("usage description", usageKeys, IOS_USAGE_KEYS),
    // A library's default text has $(PRODUCT_NAME) instead of the name, and gives no purpose.
    ...usageKeys
      .filter((key) => !infoPlist[key].includes("DoodhBahi"))
      .map((key) => `${key} must be the app's own explanation, got "${infoPlist[key]}"`),
    ...Object.entries(infoPlist.NSAppTransportSecurity ?? {})
      .filter(([, value]) => value !== false)
      .map(([key]) => `NSAppTransportSecurity must not set ${key}`),
  ];
}

export function findBundleProblems(sourcePaths) {
  // Without this, a change in the format of the paths would let every bundle pass.
  if (!sourcePaths.includes(ENTRY_PATH)) return [`The source map does not list ${ENTRY_PATH}`];
  return sourcePaths
    .filter((path) => !path.includes("/node_modules/") && NON_RELEASE_PATH_PATTERN.test(path))
    .map((path) => `The bundle contains ${path}`);
}

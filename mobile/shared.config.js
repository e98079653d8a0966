const { withAndroidManifest, withGradleProperties } = require("expo/config-plugins");
const { version } = require("./package.json");

const BRAND_COLOR = "#047857";
const STORAGE_SIZE_PROPERTY = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "200" };

const UNUSED_ANDROID_PERMISSIONS = [
  // From Expo's template and modules
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // From androidx.biometric, which expo-secure-store depends on
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // From the install referrer and ShortcutBadger, which expo-notifications depends on
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** Android's default of 6 MB would not hold several offline days of a large site. */
function withLargerStorage(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(
      ({ key }) => key !== STORAGE_SIZE_PROPERTY.key,
    );
    return { ...gradleConfig, modResults: [...otherProperties, STORAGE_SIZE_PROPERTY] };
  });
}

/**
 * react-native-ble-plx declares expo-location's permissions again with a maxSdkVersion, and Google
 * Play refuses an app whose declarations of one permission differ.
 */
function withoutDuplicateLocationPermissions(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    for (const permission of manifestConfig.modResults.manifest["uses-permission-sdk-23"])
      permission.$["tools:node"] = "remove";
    return manifestConfig;
  });
}

/** Shared with the development app, which has another root directory and API address. */
function buildAppConfig({ apiUrl, assetDirectory, environment }) {
  const {
    APP_ID = "app.doodhbahi",
    BUILD_NUMBER = "1",
    GOOGLE_MAPS_API_KEY,
    GOOGLE_SERVICES_FILE,
    SENTRY_DSN,
  } = environment;
  const config = {
    name: "DoodhBahi",
    slug: "doodhbahi",
    version,
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "light",
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: BUILD_NUMBER,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    },
    android: {
      package: APP_ID,
      versionCode: Number(BUILD_NUMBER),
      // A restored backup would replay another phone's sync queue and cached personal data.
      allowBackup: false,
      adaptiveIcon: { foregroundImage: `${assetDirectory}/mark.png`, backgroundColor: BRAND_COLOR },
      googleServicesFile: GOOGLE_SERVICES_FILE,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      "expo-background-task",
      "expo-font",
      // Otherwise a phone set to Urdu would mirror every screen, the keypad included.
      ["expo-localization", { supportsRTL: false }],
      "@react-native-community/datetimepicker",
      [
        "expo-camera",
        {
          cameraPermission: "DoodhBahi uses the camera to scan a farmer's code card.",
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission: "DoodhBahi uses your location to place a site on the map.",
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // expo-location links CoreMotion, so the App Store refuses a build without this text.
          motionUsagePermission: "DoodhBahi does not read your motion or fitness activity.",
        },
      ],
      [
        "expo-notifications",
        {
          icon: `${assetDirectory}/notification.png`,
          color: BRAND_COLOR,
          defaultChannel: "default",
        },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        { image: `${assetDirectory}/mark.png`, imageWidth: 240, backgroundColor: BRAND_COLOR },
      ],
      [
        "react-native-ble-plx",
        {
          neverForLocation: true,
          bluetoothAlwaysPermission:
            "DoodhBahi uses Bluetooth to read the weighing scale and milk analyzer.",
        },
      ],
      ["react-native-maps", { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
      ...(SENTRY_DSN ? ["@sentry/react-native/expo"] : []),
    ],
    extra: { apiUrl, sentryDsn: SENTRY_DSN, hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
  };
  return withLargerStorage(withoutDuplicateLocationPermissions(config));
}

module.exports = { buildAppConfig };

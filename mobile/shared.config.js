const { withGradleProperties } = require("expo/config-plugins");
const { version } = require("./package.json");

const BRAND_COLOR = "#047857";
const STORAGE_SIZE_PROPERTY = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "200" };

/** Android's default of 6 MB would not hold several offline days of a large site. */
function withLargerStorage(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(
      ({ key }) => key !== STORAGE_SIZE_PROPERTY.key,
    );
    return { ...gradleConfig, modResults: [...otherProperties, STORAGE_SIZE_PROPERTY] };
  });
}

/** Shared with the development app, which has another root directory and API address. */
function buildAppConfig({ apiUrl, assetDirectory, environment }) {
  const {
    APP_ID = "app.doodhbahi",
    GOOGLE_MAPS_API_KEY,
    GOOGLE_SERVICES_FILE,
    SENTRY_DSN,
  } = environment;
  return withLargerStorage({
    name: "DoodhBahi",
    slug: "doodhbahi",
    version,
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "light",
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APP_ID,
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    },
    android: {
      package: APP_ID,
      // A restored backup would replay another phone's sync queue and cached personal data.
      allowBackup: false,
      adaptiveIcon: { foregroundImage: `${assetDirectory}/mark.png`, backgroundColor: BRAND_COLOR },
      googleServicesFile: GOOGLE_SERVICES_FILE,
      blockedPermissions: [
        "SYSTEM_ALERT_WINDOW",
        "READ_EXTERNAL_STORAGE",
        "WRITE_EXTERNAL_STORAGE",
        "RECORD_AUDIO",
      ].map((name) => `android.permission.${name}`),
    },
    plugins: [
      "expo-background-task",
      "expo-font",
      "expo-localization",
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
          motionUsagePermission: false,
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
  });
}

module.exports = { buildAppConfig };

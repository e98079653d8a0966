import { existsSync } from "node:fs";
import { cp, readFile, symlink } from "node:fs/promises";
import { join } from "node:path";
import plistModule from "@expo/plist";
import configPlugins from "expo/config-plugins.js";
import { MOBILE_DIRECTORY, ROOT_DIRECTORY, runExpoTool } from "./expoTools.js";

const plist = plistModule.default;
const { Manifest, Properties } = configPlugins.AndroidConfig;

const PREBUILD_INPUTS = ["app.config.js", "shared.config.js", "package.json", "assets"];
const MANIFEST_PATH = "src/main/AndroidManifest.xml";

/** Prebuild rewrites package.json and any existing native project, so it runs on a copy. */
export async function generateNativeProjects(projectDirectory) {
  for (const name of PREBUILD_INPUTS)
    await cp(join(MOBILE_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  await symlink(join(ROOT_DIRECTORY, "node_modules"), join(projectDirectory, "node_modules"));
  await runExpoTool("cli", ["prebuild", "--no-install"], projectDirectory);
}

async function queryAutolinking(command) {
  const toolArguments = [command, "--platform", "android", "--json"];
  return JSON.parse(await runExpoTool("autolinking", toolArguments, MOBILE_DIRECTORY));
}

/** Lists the manifests that Gradle merges from npm packages. Those from Maven are not on disk. */
async function listLibraryManifestPaths() {
  const { modules } = await queryAutolinking("resolve");
  const { dependencies } = await queryAutolinking("react-native-config");
  const gradleProjects = [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return gradleProjects
    .map(({ sourceDir }) => join(sourceDir, MANIFEST_PATH))
    .filter((path) => existsSync(path));
}

async function readManifest(path) {
  const { manifest } = await Manifest.readAndroidManifestAsync(path);
  return manifest;
}

export async function readAndroidProject(projectDirectory) {
  const libraryManifestPaths = await listLibraryManifestPaths();
  const properties = await readFile(join(projectDirectory, "android/gradle.properties"), "utf8");
  return {
    appManifest: await readManifest(join(projectDirectory, "android/app", MANIFEST_PATH)),
    libraryManifests: await Promise.all(libraryManifestPaths.map(readManifest)),
    gradleProperties: Properties.parsePropertiesFile(properties),
  };
}

export async function readInfoPlist(projectDirectory) {
  return plist.parse(await readFile(join(projectDirectory, "ios/DoodhBahi/Info.plist"), "utf8"));
}

// Checks what a release of the app would contain. It needs neither the Android SDK nor Xcode.
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { exportDevBundle, exportReleaseBundle } from "./bundles.js";
import { generateNativeProjects, readAndroidProject, readInfoPlist } from "./nativeProjects.js";
import { findAndroidProblems, findBundleProblems, findIosProblems } from "./rules.js";

function reportProblems(subject, problems) {
  console.log(`${problems.length === 0 ? "ok" : "FAILED"}: ${subject}`);
  for (const problem of problems) console.log(`  ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

const outputDirectory = await mkdtemp(join(tmpdir(), "doodhbahi-release-"));
try {
  const projectDirectory = join(outputDirectory, "project");
  await generateNativeProjects(projectDirectory);
  reportProblems(
    "Android project",
    findAndroidProblems(await readAndroidProject(projectDirectory)),
  );
  reportProblems("iOS project", findIosProblems(await readInfoPlist(projectDirectory)));

  for (const platform of ["android", "ios"]) {
    const sourcePaths = await exportReleaseBundle(platform, join(outputDirectory, platform));
    reportProblems(`release bundle for ${platform}`, findBundleProblems(sourcePaths));
  }

  await exportDevBundle(join(outputDirectory, "dev"));
  console.log("ok: development bundle for android");
} finally {
  await rm(outputDirectory, { recursive: true });
}

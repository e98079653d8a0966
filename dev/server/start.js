// The entry point of `npm run dev`. Its arguments are passed on to `expo start`.
import { once } from "node:events";
import { startJobs } from "@doodhbahi/server/src/jobs.js";
import { spawnExpo } from "../expoCli.js";
import { PASSWORD, TEST_LOGINS } from "../seed/logins.js";
import { isSeeded, seedCooperative } from "../seed/seed.js";
import { createDatabaseIfMissing, databaseUrl } from "./database.js";
import { createFakeCodeDeliveryGateway } from "./fakeCodeDelivery.js";
import { startLocalApi } from "./localApi.js";

const port = process.env.PORT ?? "3000";

async function startApi() {
  await createDatabaseIfMissing();
  // Listens on every interface, so that a phone on the same network can reach it.
  const api = await startLocalApi({ databaseUrl, host: "0.0.0.0", port });
  if (!(await isSeeded(api))) {
    console.log("Seeding the database…");
    await seedCooperative(api);
  }
  api.gateways.codeDelivery = createFakeCodeDeliveryGateway({
    onMessage: ({ destination, text }) => console.log(`To ${destination}: ${text}`),
  });
  startJobs(api);
}

try {
  await startApi();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

console.log(
  `API: http://localhost:${port}\nTest logins (staff password: ${PASSWORD}; sign-in codes are printed here):`,
);
for (const [role, login] of Object.entries(TEST_LOGINS))
  console.log(`  ${role.padEnd(10)} ${login}`);

const expoArguments = process.argv.slice(2);
const expo = spawnExpo(
  ["start", ...(expoArguments.includes("--dev-client") ? [] : ["--go"]), ...expoArguments],
  { environment: { EXPO_PUBLIC_API_PORT: port }, stdio: "inherit" },
);
const [exitCode] = await once(expo, "exit");
process.exit(exitCode);

import { addDaysToDate } from "@doodhbahi/domain/dates";
import {
  buildCollection,
  createDairy,
  createFarmer,
  createFarmerClient,
  readBody,
} from "./fixtures.js";

/** The farmer registers after the rate chart was announced, so their inbox is empty. */
export async function createFarmerWithEmptyInbox(server) {
  const { admin, site } = await createDairy(server);
  const farmer = await createFarmer(admin, site);
  return { admin, farmer, farmerClient: await createFarmerClient(admin, farmer) };
}

/** Uploads `count` collections in one batch and returns their ids. Each notifies the farmer. */
export async function uploadDailyCollections({ admin, farmer }, count) {
  const items = Array.from({ length: count }, (_, index) =>
    buildCollection(farmer, { date: addDaysToDate("2026-01-01", index) }),
  );
  await readBody(admin.post("/collections/batch", { items }));
  return items.map(({ id }) => id);
}

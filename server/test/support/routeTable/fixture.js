import { generatePhone } from "../accountFixtures.js";
import {
  createCollection,
  createFarmer,
  createFarmerClient,
  createFinalisedCycle,
  createRateChart,
  createSite,
  createStaffClient,
} from "../fixtures.js";

export const BANK_DETAILS = {
  bank_holder: "Test Farmer",
  bank_account: "501002345678",
  bank_branch_code: "SBIN0001234",
};

/**
 * Adds to the admin's organisation a `site` with its own `chart`, a finalised `cycle` and `clients`
 * by role, and a `farmer` with a paid `collection` and a `receipt`. `otherFarmerFixture` is the
 * same for a second farmer of the site.
 */
export async function createRouteFixture(admin) {
  const site = await createSite(admin);
  const chart = await createRateChart(admin, { site_id: site.id });
  const operator = await createStaffClient(admin, "operator", [site]);
  const processor = await createStaffClient(admin, "processor", [site]);

  async function createFarmerRecords() {
    const farmer = await createFarmer(admin, site, { phone: generatePhone(), ...BANK_DETAILS });
    const collection = await createCollection(operator, farmer);
    const clients = { admin, operator, processor, farmer: await createFarmerClient(admin, farmer) };
    return { admin, clients, site, chart, farmer, collection };
  }
  const farmerRecords = [await createFarmerRecords(), await createFarmerRecords()];

  const { cycle, receipts } = await createFinalisedCycle(admin, site);
  const [fixture, otherFarmerFixture] = farmerRecords.map((records) => ({
    ...records,
    cycle,
    receipt: receipts.find(({ farmer_id }) => farmer_id === records.farmer.id),
  }));
  return { ...fixture, otherFarmerFixture };
}

/** Returns a `build` function whose path id is that of `getRecord(fixture, role)`. */
export function buildForRecord(getRecord, request) {
  return async (fixture, role) => ({ id: (await getRecord(fixture, role)).id, ...request });
}

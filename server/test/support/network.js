import {
  createAdmin,
  createCollection,
  createFarmer,
  createRateChart,
  createSite,
} from "./fixtures.js";

export const SAMPLE_RANGE = { from: "2026-06-05", to: "2026-06-07" };

/**
 * Creates this tree, with the default cow chart and a buffalo chart that pays 60.00:
 *
 *   Plant ┬ Cooler (Farmer D) ─ Rampur (Farmer A, and Farmer B with buffalo milk)
 *         └ Sonpur (Farmer C)
 */
export async function createNetwork(server) {
  const admin = await createAdmin(server);
  const addSite = (type, code, name, parent) =>
    createSite(admin, { type, code, name, parent_id: parent?.id });
  const plant = await addSite("plant", "PLT", "Plant");
  const cooler = await addSite("bmc", "BMC", "Cooler", plant);
  const rampur = await addSite("vlcc", "RMP", "Rampur", cooler);
  const sonpur = await addSite("vlcc", "SNP", "Sonpur", plant);
  await createRateChart(admin);
  await createRateChart(admin, {
    milk_type: "buffalo",
    cells: [{ fat_from: "3.0", fat_to: "15.1", snf_from: "7.5", snf_to: "12.1", rate: "60.00" }],
  });
  const farmers = {
    a: await createFarmer(admin, rampur, { code: "1", name: "Farmer A" }),
    b: await createFarmer(admin, rampur, { code: "2", name: "Farmer B", milk_type: "buffalo" }),
    c: await createFarmer(admin, sonpur, { code: "3", name: "Farmer C" }),
    d: await createFarmer(admin, cooler, { code: "4", name: "Farmer D" }),
  };
  return { admin, plant, cooler, rampur, sonpur, farmers };
}

/** Adds 40 L worth 1728.00 (378 + 60 + 450 + 840) and two rejections, all in SAMPLE_RANGE. */
export async function createNetworkWithMilk(server) {
  const network = await createNetwork(server);
  const { a, b, c, d } = network.farmers;
  const samples = [
    [a, { date: "2026-06-05", litres: "9", fat: "4.0", snf: "8.5", source: "device" }],
    [b, { date: "2026-06-05", litres: "1", fat: "8.0", snf: "9.5" }],
    [c, { date: "2026-06-05", shift: "evening", litres: "10", fat: "4.5", snf: "8.8" }],
    [d, { date: "2026-06-07", litres: "20", fat: "4.2", snf: "8.6" }],
    [c, { date: "2026-06-07", litres: "3", fat: null, snf: null, reject_reason: "sour" }],
    [a, { date: "2026-06-07", shift: "evening", litres: "5", fat: "2.5", snf: "8.6" }],
  ];
  const collections = [];
  for (const [farmer, values] of samples)
    collections.push(await createCollection(network.admin, farmer, values));
  return { ...network, collections };
}

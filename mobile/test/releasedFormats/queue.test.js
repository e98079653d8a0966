// queue-1.0.0.json holds storage entries as version 1.0.0 writes them. Never edit or regenerate it.
import { startStore } from "../support/phone";
import { createOperatorPhone, reconnectAndSync } from "../support/queue";
import storedQueue from "./queue-1.0.0.json";

/** Starts an offline store on the stored queue, with its ids replaced by those of a new dairy. */
async function openStoredQueue() {
  const phone = await createOperatorPhone();
  const { site, farmer, chart, operator } = phone;
  const records = { site, farmer, chart, user: operator.user, organisation: operator.organisation };
  let entriesText = JSON.stringify(storedQueue.entries);
  for (const [recordType, storedId] of Object.entries(storedQueue.ids))
    entriesText = entriesText.replaceAll(storedId, records[recordType].id);

  await phone.adapters.storage.setEntries(JSON.parse(entriesText));
  phone.setAirplaneMode(true);
  return { ...phone, store: await startStore(phone.adapters) };
}

test("a queue of version 1.0.0 loads every record", async () => {
  const { store } = await openStoredQueue();

  const { pendingOperations, failedOperations, quarantinedCount } = store.getState().syncQueue;

  expect([pendingOperations.length, failedOperations.length, quarantinedCount]).toEqual([5, 1, 0]);
});

test("a failed operation of version 1.0.0 keeps its values and its error", async () => {
  const { store } = await openStoredQueue();

  expect(store.getState().syncQueue.failedOperations).toMatchObject([
    { collection: { litres: "2.000", amount: "84.00" }, error: { code: "duplicate_collection" } },
  ]);
});

test("the pending operations of version 1.0.0 upload", async () => {
  const phone = await openStoredQueue();

  await reconnectAndSync(phone, phone.store);

  expect((await phone.admin.get("/collections")).body.items).toMatchObject([
    { date: "2026-06-06", status: "rejected", reject_reason: "sour" },
    { date: "2026-06-05", status: "accepted", litres: "11.000", amount: "462.00" },
  ]);
});

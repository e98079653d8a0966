import { addDaysToDate } from "@doodhbahi/domain/dates";
import { signOut } from "../../store/sessionActions";
import { correctFailedOperations, updateCollection } from "../../store/sync/operations";
import { requestSync } from "../../store/sync/requestSync";
import { getRetryDelayMs } from "../../store/sync/scheduler";
import { createAdmin, createStaffClient, server, startStore, storeSession } from "../support/phone";
import { enqueueCollection, reconnectAndSync, startOfflineStore } from "../support/queue";

test.each(["captive_portal", "json_captive_portal", "server_error", "throttled", "lost_reply"])(
  "an operation stays pending after %s",
  async (fault) => {
    const { store, farmer, proxy } = await startOfflineStore();
    await enqueueCollection(store, farmer);
    proxy.getFault = () => fault;

    await store.dispatch(requestSync());

    expect(store.getState().syncQueue.pendingOperations).toHaveLength(1);
  },
);

test("900 pending entries upload in 5 requests", async () => {
  const phone = await startOfflineStore();
  for (let index = 0; index < 900; index += 1) {
    await enqueueCollection(phone.store, phone.farmer, {
      date: addDaysToDate("2025-01-01", Math.floor(index / 2)),
      shift: index % 2 ? "evening" : "morning",
    });
  }
  await phone.store.dispatch(requestSync());
  phone.proxy.requestUrls.length = 0;

  await reconnectAndSync(phone, phone.store);

  expect(phone.proxy.requestUrls).toHaveLength(5);
  expect((await phone.admin.get("/collections/totals")).body.count).toBe(900);
});

test("a refused entry fails with its later edit and does not block the queue", async () => {
  const phone = await startOfflineStore();
  const refused = await enqueueCollection(phone.store, phone.farmer, { fat: "9.0" });
  await phone.store.dispatch(updateCollection({ ...refused, litres: "11" }, "Typing error"));
  await enqueueCollection(phone.store, phone.farmer, { shift: "evening" });

  await reconnectAndSync(phone, phone.store);

  expect(phone.store.getState().syncQueue).toMatchObject({
    pendingOperations: [],
    failedOperations: [{ error: { code: "no_rate" } }, { operation: { operation: "update" } }],
  });
  expect((await phone.admin.get("/collections")).body.items).toMatchObject([{ shift: "evening" }]);
});

test("a corrected failed entry uploads under its original id", async () => {
  const phone = await startOfflineStore();
  const refused = await enqueueCollection(phone.store, phone.farmer, { fat: "9.0" });
  await reconnectAndSync(phone, phone.store);

  await phone.store.dispatch(correctFailedOperations({ ...refused, fat: "4.2" }));
  await phone.store.dispatch(requestSync());

  expect((await phone.admin.get("/collections")).body.items).toMatchObject([
    { id: refused.id, fat: "4.2" },
  ]);
});

test("a price that differs from the phone's is kept for the operator", async () => {
  const phone = await startOfflineStore();
  await enqueueCollection(phone.store, phone.farmer, { amount: "400.00" });

  await reconnectAndSync(phone, phone.store);

  expect(phone.store.getState().syncQueue.priceChanges).toMatchObject([
    { phone_amount: "400.00", amount: "420.00" },
  ]);
});

test("an unreadable record is quarantined and reported, and the rest upload", async () => {
  const phone = await startOfflineStore();
  const { storage, crashReporter } = phone.adapters;
  await enqueueCollection(phone.store, phone.farmer);
  await enqueueCollection(phone.store, phone.farmer, { shift: "evening" });
  phone.store.stop();
  const [damagedKey] = await storage.listKeys("queue/");
  await storage.setItem(damagedKey, '{"version":1,"opera');
  jest.spyOn(crashReporter, "captureError");

  const store = await startStore({ ...phone.adapters, apiUrl: server.url });
  await store.dispatch(requestSync());

  expect(await storage.getItem(`quarantine/${damagedKey}`)).toBe('{"version":1,"opera');
  expect(crashReporter.captureError).toHaveBeenCalledTimes(1);
  expect((await phone.admin.get("/collections")).body.items).toMatchObject([{ shift: "evening" }]);
});

test("signing out deletes the token and the cache", async () => {
  const { store, adapters, setAirplaneMode } = await startOfflineStore();
  setAirplaneMode(false);
  await store.dispatch(requestSync({ refresh: true }));
  expect(await adapters.storage.listKeys("cache/")).toHaveLength(3);

  await store.dispatch(signOut());

  expect(await adapters.storage.listKeys("cache/")).toEqual([]);
  expect(adapters.secureStorage.values.size).toBe(0);
});

test.each([
  ["the same operator", ({ operator }) => operator, 1],
  ["an admin of the organisation", ({ admin }) => admin, 1],
  ["another operator", ({ admin, site }) => createStaffClient(admin, "operator", [site]), 0],
  ["an admin of another organisation", () => createAdmin(server), 0],
])("pending count after sign-out and a sign-in as %s", async (_name, getClient, expectedCount) => {
  const phone = await startOfflineStore();
  await enqueueCollection(phone.store, phone.farmer);
  await phone.store.dispatch(signOut());

  await storeSession(phone.adapters, await getClient(phone));
  const store = await startStore(phone.adapters);

  expect(store.getState().syncQueue.pendingOperations).toHaveLength(expectedCount);
});

test.each([
  [1, 0, 1000],
  [3, 0, 4000],
  [3, 1, 8000],
  [50, 1, 120_000],
])(
  "retry delay after %i failures with random value %i is %i ms",
  (failureCount, randomValue, expectedDelayMs) => {
    jest.spyOn(Math, "random").mockReturnValueOnce(randomValue);
    expect(getRetryDelayMs(failureCount)).toBe(expectedDelayMs);
  },
);

// SCHEDULE_COUNT=1000 runs a longer search than the default.
import { addDaysToDate } from "@doodhbahi/domain/dates";
import fc from "fast-check";
import { updateCollection, voidCollection } from "../../store/sync/operations";
import { requestSync } from "../../store/sync/requestSync";
import { FAULTS } from "../support/faultProxy";
import {
  createClient,
  createFarmer,
  readBody,
  server,
  startStore,
  storeSession,
} from "../support/phone";
import { createOperatorPhone, enqueueCollection } from "../support/queue";

const SCHEDULE_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 25);
const STORAGE_WRITE_METHODS = ["setItem", "setEntries", "removeItems"];

const stepArbitrary = fc.oneof(
  // Few days, so that duplicates occur; fat 9.0 has no rate. The server refuses both.
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant("save"),
      dayIndex: fc.nat(5),
      fat: fc.constantFrom("4.2", "4.2", "4.2", "9.0"),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant("update"),
      entryIndex: fc.nat(),
      litres: fc.integer({ min: 1, max: 99 }),
    }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant("void"), entryIndex: fc.nat() }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constant("sync") }) },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant("restart"), allowedWriteCount: fc.option(fc.nat(4)) }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant("revoke") }) },
);
const scheduleArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 5, maxLength: 25 }),
  faults: fc.array(fc.constantFrom("none", "lost_reply", ...FAULTS), { maxLength: 12 }),
});

/** Starts a store that can be killed: after `remainingWriteCount` writes, no write takes effect. */
async function startKillableStore(adapters) {
  const limit = { remainingWriteCount: Infinity };
  const limitWrites =
    (write) =>
    async (...parameters) => {
      if (limit.remainingWriteCount-- <= 0) throw new Error("The process was killed");
      return write(...parameters);
    };
  const storage = {
    ...adapters.storage,
    ...Object.fromEntries(
      STORAGE_WRITE_METHODS.map((method) => [method, limitWrites(adapters.storage[method])]),
    ),
  };
  return { ...(await startStore({ ...adapters, storage })), limit };
}

/** Runs the schedule, then syncs without faults. Returns the saved entries and the final queue. */
async function runSchedule({ admin, operator, adapters, proxy }, farmer, { steps, faults }) {
  const remainingFaults = [...faults];
  const entries = [];
  let session = operator;
  let store;
  proxy.getFault = () => remainingFaults.shift() ?? "none";
  adapters.storage.values.clear();

  async function restartApp() {
    if (store) store.limit.remainingWriteCount = 0;
    store?.stop();
    session = createClient(
      server,
      await readBody(admin.post("/test/sessions", { user_id: operator.user.id })),
    );
    await storeSession(adapters, session);
    store = await startKillableStore(adapters);
  }

  async function correctEntry(entryIndex, createAction) {
    const index = entryIndex % entries.length;
    if (entries[index]?.status === "accepted")
      entries[index] = await store.dispatch(createAction(entries[index]));
  }

  const stepHandlers = {
    save: async ({ dayIndex, fat }) =>
      entries.push(
        await enqueueCollection(store, farmer, {
          date: addDaysToDate("2026-06-01", dayIndex),
          litres: "10.000",
          fat,
        }),
      ),
    update: ({ entryIndex, litres }) =>
      correctEntry(entryIndex, (entry) =>
        updateCollection({ ...entry, litres: `${litres}.000` }, "Typing error"),
      ),
    void: ({ entryIndex }) =>
      correctEntry(entryIndex, (entry) => voidCollection(entry, "Wrong farmer")),
    sync: () => store.dispatch(requestSync()),
    async restart({ allowedWriteCount }) {
      if (allowedWriteCount !== null) {
        store.limit.remainingWriteCount = allowedWriteCount;
        await store.dispatch(requestSync());
      }
      await restartApp();
    },
    async revoke() {
      await session.post("/auth/logout");
      await store.dispatch(requestSync());
      await restartApp();
    },
  };

  await restartApp();
  for (const step of steps) await stepHandlers[step.type](step);
  remainingFaults.length = 0;
  await restartApp();
  await store.dispatch(requestSync());
  await restartApp();
  return { entries, queue: store.getState().syncQueue };
}

test(
  "each saved entry ends on the server exactly once or in failedOperations",
  async () => {
    const phone = await createOperatorPhone();
    const { admin, site } = phone;

    const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      const farmer = await createFarmer(admin, site);
      const { entries, queue } = await runSchedule(phone, farmer, schedule);
      const pages = await Promise.all(
        [undefined, "voided"].map((status) =>
          readBody(admin.get("/collections", { farmer_id: farmer.id, status })),
        ),
      );
      const storedCollections = pages.flatMap(({ items }) => items);
      const failedIds = new Set(queue.failedOperations.map(({ operation }) => operation.id));
      const describeEntries = (collections) =>
        collections.map(({ id, litres, status }) => `${id} ${litres} ${status}`).sort();

      expect(queue.pendingOperations).toEqual([]);
      expect(describeEntries(storedCollections)).toEqual(
        describeEntries(entries.filter(({ id }) => !failedIds.has(id))),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: SCHEDULE_COUNT });
  },
  60_000 + SCHEDULE_COUNT * 2000,
);

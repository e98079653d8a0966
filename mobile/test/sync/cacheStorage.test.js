import { createFakeAdapters } from "../../../dev/app/fakeAdapters";
import { createCacheStorage } from "../../store/cacheStorage";

const LARGE_ENTRY = { data: "दूध🐄".repeat(300_000) };

test("a large entry is stored in values below 2 MB and loads whole", async () => {
  const { storage } = createFakeAdapters();

  await createCacheStorage(storage, "user").write({ snapshot: LARGE_ENTRY });

  expect(
    Math.max(...[...storage.values.values()].map((text) => Buffer.byteLength(text))),
  ).toBeLessThan(2_000_000);
  expect(await createCacheStorage(storage, "user").load()).toEqual({ snapshot: LARGE_ENTRY });
});

test("a smaller entry replaces every chunk of a larger one", async () => {
  const cacheStorage = createCacheStorage(createFakeAdapters().storage, "user");
  await cacheStorage.write({ snapshot: LARGE_ENTRY });

  await cacheStorage.write({ snapshot: { data: "small" } });

  expect(await cacheStorage.load()).toEqual({ snapshot: { data: "small" } });
});

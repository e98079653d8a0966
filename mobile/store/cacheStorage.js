import { groupRecords } from "@doodhbahi/domain/records";

// Android cannot read a stored value above about 2 MB, and a character takes up to 3 bytes.
const CHUNK_PATTERN = /[^]{1,400000}/gu;

function parseEntry(chunks) {
  try {
    return JSON.parse(chunks.join(""));
  } catch {
    // The app stopped between two writes. The next sync loads the entry again.
    return null;
  }
}

/** Stores each cache entry of `userId` under the keys `cache/<user>/<entry key>#<chunk index>`. */
export function createCacheStorage(storage, userId) {
  const prefix = `cache/${userId}/`;
  const storageKeysByEntry = new Map();
  let isCleared = false;

  async function writeEntries(entries) {
    const chunkEntries = [];
    const surplusKeys = [];
    for (const [entryKey, entry] of Object.entries(entries)) {
      const chunks = entry ? JSON.stringify(entry).match(CHUNK_PATTERN) : [];
      const storageKeys = chunks.map(
        (_chunk, index) => `${prefix}${entryKey}#${String(index).padStart(3, "0")}`,
      );
      chunkEntries.push(...storageKeys.map((key, index) => [key, chunks[index]]));
      surplusKeys.push(...(storageKeysByEntry.get(entryKey) ?? []).slice(chunks.length));
      storageKeysByEntry.set(entryKey, storageKeys);
    }
    await storage.setEntries(chunkEntries);
    await storage.removeItems(surplusKeys);
  }

  return {
    async load() {
      const chunkEntries = await storage.getEntries(await storage.listKeys(prefix));
      const entries = {};
      for (const [entryKey, chunks] of groupRecords(chunkEntries, ([key]) =>
        key.slice(prefix.length, key.lastIndexOf("#")),
      )) {
        storageKeysByEntry.set(
          entryKey,
          chunks.map(([key]) => key),
        );
        const entry = parseEntry(chunks.map(([, text]) => text));
        if (entry) entries[entryKey] = entry;
      }
      return entries;
    },

    /** Writes each of `entries` (key → entry), and deletes those whose entry is null. */
    async write(entries) {
      if (!isCleared) await writeEntries(entries);
    },

    /** Deletes every entry and ignores later writes, such as those of responses still in flight. */
    async clear() {
      isCleared = true;
      await storage.removeItems(await storage.listKeys(prefix));
    },
  };
}

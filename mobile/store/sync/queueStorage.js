// Stored format, version 1. Every later release must read it.
//   key    queue/<organisation id>/<12-digit sequence number>/<user id>/<operation or collection id>
//   value  JSON { version, operation, collection, error? }; a record with `error` has failed
// An unreadable value moves, unchanged, to the same key with the prefix "quarantine/".

const FORMAT_VERSION = 1;
const SEQUENCE_DIGIT_COUNT = 12;
const QUARANTINE_PREFIX = "quarantine/";

function parseKey(key) {
  const [, , sequenceNumber, userId] = key.split("/");
  return { sequenceNumber: Number(sequenceNumber), userId };
}

function parseRecord([key, text]) {
  try {
    const { version, operation, collection, error } = JSON.parse(text);
    const isReadable =
      version === FORMAT_VERSION &&
      typeof operation.id === "string" &&
      operation.id === collection.id;
    return isReadable ? { key, operation, collection, error } : null;
  } catch {
    return null;
  }
}

function serialiseRecord({ key, ...record }) {
  return [key, JSON.stringify({ version: FORMAT_VERSION, ...record })];
}

export function createQueueStorage({ storage, crashReporter }, user) {
  const prefix = `queue/${user.org_id}/`;
  let lastSequenceNumber = 0;

  async function quarantineEntries(entries) {
    if (entries.length === 0) return;
    crashReporter.captureError(new Error(`${entries.length} sync queue records are unreadable`));
    await storage.setEntries(entries.map(([key, text]) => [QUARANTINE_PREFIX + key, text ?? ""]));
    await storage.removeItems(entries.map(([key]) => key));
  }

  return {
    /** Returns the user's records in order. An admin also gets those of other users on the phone. */
    async load() {
      const keys = await storage.listKeys(prefix);
      if (keys.length > 0) lastSequenceNumber = parseKey(keys.at(-1)).sequenceNumber;
      const entries = await storage.getEntries(
        keys.filter((key) => user.role === "admin" || parseKey(key).userId === user.id),
      );
      const parsedRecords = entries.map(parseRecord);
      const unreadableEntries = entries.filter((_entry, index) => !parsedRecords[index]);
      const quarantinedKeys = await storage.listKeys(QUARANTINE_PREFIX + prefix);
      // With full storage, unreadable records stay where they are until the next start.
      await quarantineEntries(unreadableEntries).catch(crashReporter.captureError);

      const records = parsedRecords.filter(Boolean);
      return {
        pendingOperations: records.filter(({ error }) => !error),
        failedOperations: records.filter(({ error }) => error),
        quarantinedCount: quarantinedKeys.length + unreadableEntries.length,
      };
    },

    /** Resolves to the record once it is in durable storage. */
    async append(operation, collection) {
      lastSequenceNumber += 1;
      const sequence = String(lastSequenceNumber).padStart(SEQUENCE_DIGIT_COUNT, "0");
      const record = {
        key: `${prefix}${sequence}/${user.id}/${operation.operation_id ?? operation.id}`,
        operation,
        collection,
      };
      await storage.setItem(...serialiseRecord(record));
      return record;
    },

    rewrite: (records) => storage.setEntries(records.map(serialiseRecord)),
    remove: (records) => storage.removeItems(records.map(({ key }) => key)),
  };
}

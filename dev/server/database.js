import { randomUUID } from "node:crypto";
import pg from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/doodhbahi_dev";

export const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

function getUrlOfDatabase(databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(text, values) {
  const client = new pg.Client({
    connectionString: getUrlOfDatabase("postgres"),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot reach PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://user:password@host:port/database.`,
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing() {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await runMaintenanceQuery("SELECT FROM pg_database WHERE datname = $1", [
    databaseName,
  ]);
  if (rowCount === 0)
    await runMaintenanceQuery(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
}

/** Creates an empty database on the server of DATABASE_URL and returns `{ url, drop }`. */
export async function createScratchDatabase() {
  const databaseName = `doodhbahi_scratch_${randomUUID().replaceAll("-", "")}`;
  await runMaintenanceQuery(`CREATE DATABASE ${databaseName}`);
  return {
    url: getUrlOfDatabase(databaseName),
    drop: () => runMaintenanceQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}

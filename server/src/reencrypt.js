// Command: re-encrypts every bank account number under the first key of ENCRYPTION_KEYS.
import { readConfig } from "./config.js";
import { createPool } from "./db/pool.js";
import { createLogger } from "./logger.js";
import { reencryptBankAccounts } from "./modules/encryption/service.js";

const logger = createLogger();

try {
  const config = readConfig(process.env);
  const pool = createPool(config.databaseUrl, logger);
  logger.info(
    { updated_count: await reencryptBankAccounts({ pool, config }) },
    "Re-encryption complete",
  );
  await pool.end();
} catch (error) {
  logger.fatal({ err: error }, `Re-encryption failed: ${error.message}`);
  process.exit(1);
}

import { createHmac, randomInt } from "node:crypto";
import { runInTransaction } from "../../db/transaction.js";
import { ApiError } from "../../http/errors.js";
import { getTranslator } from "../../i18n/index.js";
import { selectActiveUserIds } from "../users/queries.js";
import { deleteCode, incrementWrongAttempts, selectCodesForUpdate, upsertCode } from "./queries.js";

const CODE_LIFETIME_MS = 5 * 60 * 1000;
const MAX_WRONG_ATTEMPTS = 5;

function calculateCodeHmac(config, destination, code) {
  return createHmac("sha256", config.tokenKey).update(`${destination}:${code}`).digest("base64");
}

/** Stores and returns a new code. With `userId`, the code opens only that account. */
export async function createCode(db, { config, clock }, destination, userId) {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  await upsertCode(db, {
    destination,
    userId,
    codeHmac: calculateCodeHmac(config, destination, code),
    expiresAt: new Date(clock.now().getTime() + CODE_LIFETIME_MS),
  });
  return code;
}

async function deliverCode({ pool, gateways }, { email, phone, language = "en" }, code) {
  const t = getTranslator(language);
  const text = t("code.text", { code });
  if (email) {
    await gateways.codeDelivery.sendEmail({ email, subject: t("code.subject"), text });
  } else if ((await selectActiveUserIds(pool, phone)).length > 0) {
    // An SMS costs money and cannot register anyone, so unknown numbers get none.
    await gateways.codeDelivery.sendSms({ phone, text });
  }
}

export async function requestCode(context, recipient) {
  if (recipient.phone && !context.gateways.codeDelivery.isSmsEnabled) return;
  const code = await createCode(context.pool, context, recipient.email ?? recipient.phone);
  // Not awaited: the response time must depend neither on the gateway nor on the account existing.
  deliverCode(context, recipient, code).catch((error) =>
    context.logger.error({ err: error }, "Code delivery failed"),
  );
}

/** Deletes and returns the stored code of `destination` that equals `code`, or throws 401. */
export async function consumeCode({ pool, config, clock }, destination, code) {
  const codeHmac = calculateCodeHmac(config, destination, code);
  // The row locks keep concurrent attempts within MAX_WRONG_ATTEMPTS.
  const matchingCode = await runInTransaction(pool, async (client) => {
    const match = (await selectCodesForUpdate(client, destination)).find(
      (stored) =>
        stored.code_hmac === codeHmac &&
        stored.expires_at > clock.now() &&
        stored.wrong_attempt_count < MAX_WRONG_ATTEMPTS,
    );
    if (match) await deleteCode(client, match.id);
    else await incrementWrongAttempts(client, destination);
    return match;
  });
  if (!matchingCode) throw new ApiError(401, "invalid_code", "code is wrong, used or expired");
  return matchingCode;
}

import { createHmac, randomInt } from "node:crypto";
import { ApiError } from "../../http/errors.js";
import { deleteMatchingCode, incrementCodeAttempts, upsertCode } from "./queries.js";

const CODE_LIFETIME_MS = 5 * 60 * 1000;
const MAX_CODE_ATTEMPTS = 5;

function calculateCodeHmac(config, destination, code) {
  return createHmac("sha256", config.tokenSecret).update(`${destination}:${code}`).digest("base64");
}

export async function sendEmailCode({ pool, config, gateways, clock, logger }, email) {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const expiresAt = new Date(clock.now().getTime() + CODE_LIFETIME_MS);
  await upsertCode(pool, email, calculateCodeHmac(config, email, code), expiresAt);
  // Not awaited, so that a slow SMTP server cannot delay the response.
  gateways.codeDelivery
    .sendEmail({
      email,
      subject: "Your DoodhBahi code",
      text: `${code} is your DoodhBahi code. It is valid for 5 minutes.`,
    })
    .catch((error) => logger.error({ err: error }, "Code delivery failed"));
}

/** Deletes the code of `destination` if it equals `code`. Otherwise throws 401. */
export async function consumeCode({ pool, config, clock }, destination, code) {
  // Counting before comparing keeps concurrent attempts within MAX_CODE_ATTEMPTS.
  const attemptCount = await incrementCodeAttempts(pool, destination);
  const isValid =
    attemptCount <= MAX_CODE_ATTEMPTS &&
    (await deleteMatchingCode(
      pool,
      destination,
      calculateCodeHmac(config, destination, code),
      clock.now(),
    ));
  if (!isValid) throw new ApiError(401, "invalid_code", "code is wrong, used or expired");
}

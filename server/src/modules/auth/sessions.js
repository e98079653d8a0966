import jwt from "jsonwebtoken";
import { selectDescendantSiteIds } from "../sites/queries.js";
import { insertSession, selectSessionScope, updateSessionLastUse } from "./queries.js";

export const SESSION_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
const LAST_USE_RESOLUTION_MS = 60 * 1000;

/** Stores a session for `user` and returns its token. */
export async function createSessionToken({ pool, config, clock }, user) {
  const sessionId = await insertSession(pool, user.id, clock.now());
  return jwt.sign(
    { sub: user.id, sid: sessionId, org_id: user.org_id, role: user.role },
    config.tokenKey,
  );
}

function readSessionId(config, token) {
  try {
    return jwt.verify(token, config.tokenKey, { algorithms: ["HS256"] }).sid;
  } catch {
    return null;
  }
}

async function resolveSiteIds(pool, { org_id, role, site_ids, farmer_site_id }) {
  if (role === "farmer") return [farmer_site_id];
  if (role === "operator") return site_ids;
  if (role === "admin" || site_ids.length === 0) return null;
  return selectDescendantSiteIds(pool, { orgId: org_id }, site_ids);
}

/** Returns the access scope of `token` (see http/scope.js), or null without a live session. */
export async function resolveScope({ pool, config, clock }, token) {
  const sessionId = readSessionId(config, token);
  const session = sessionId && (await selectSessionScope(pool, sessionId));
  if (!session) return null;

  const idleMs = clock.now() - session.last_used_at;
  if (idleMs > SESSION_LIFETIME_MS) return null;
  if (idleMs > LAST_USE_RESOLUTION_MS) await updateSessionLastUse(pool, sessionId, clock.now());

  return {
    orgId: session.org_id,
    userId: session.user_id,
    sessionId,
    role: session.role,
    language: session.language,
    timeZone: session.time_zone,
    currency: session.currency,
    siteIds: await resolveSiteIds(pool, session),
    farmerId: session.farmer_id,
  };
}

const ACCOUNTS_KEY = "accounts";

function getTokenKey(user) {
  return `token.${user.id}`;
}

export async function loadSession({ storage, secureStorage }) {
  const profiles = JSON.parse(await storage.getItem(ACCOUNTS_KEY)) ?? [];
  const accounts = await Promise.all(
    profiles.map(async (profile) => ({
      ...profile,
      token: await secureStorage.getItem(getTokenKey(profile.user)),
    })),
  );
  return { accounts: accounts.filter(({ token }) => token), isEnding: false };
}

/** Saves everything except the tokens, which belong in secure storage. */
export function saveProfiles({ storage }, accounts) {
  return storage.setItem(
    ACCOUNTS_KEY,
    JSON.stringify(accounts.map(({ user, organisation }) => ({ user, organisation }))),
  );
}

export function saveToken({ secureStorage }, { user, token }) {
  return secureStorage.setItem(getTokenKey(user), token);
}

export function deleteToken({ secureStorage }, { user }) {
  return secureStorage.removeItem(getTokenKey(user));
}

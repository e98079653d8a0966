import { i18n } from "../i18n";
import { accountUpdated, selectAccounts, selectActiveAccount, sessionEnding } from "./session";
import { deleteToken, saveProfiles, saveToken } from "./sessionStorage";
import { changeSettings, selectSettings } from "./settings";

function applyLanguage(language, isLanguageUnsent) {
  return async (dispatch) => {
    await Promise.all([
      dispatch(changeSettings({ language, isLanguageUnsent })),
      i18n.changeLanguage(language),
    ]);
  };
}

/** Saves `accounts` and rebuilds the store for the first of them. */
function activateAccounts(accounts) {
  return async (dispatch, getState, { adapters, reload }) => {
    await saveProfiles(adapters, accounts);
    dispatch(sessionEnding());
    if (accounts.length > 0 && !selectSettings(getState()).isLanguageUnsent) {
      await dispatch(applyLanguage(accounts[0].user.language, false));
    }
    reload();
  };
}

/** Adds `newAccounts` (`{ token, user, organisation }` each) and activates the first. */
export function signIn(newAccounts) {
  return async (dispatch, getState, { adapters }) => {
    await Promise.all(newAccounts.map((account) => saveToken(adapters, account)));
    const otherAccounts = selectAccounts(getState()).filter(
      ({ user }) => !newAccounts.some((account) => account.user.id === user.id),
    );
    await dispatch(activateAccounts([...newAccounts, ...otherAccounts]));
  };
}

/** Clears the account's token and cache. Its sync queue stays until it is uploaded. */
export function removeActiveAccount() {
  return async (dispatch, getState, { adapters, cacheStorage }) => {
    const [account, ...otherAccounts] = selectAccounts(getState());
    if (!account || getState().session.isEnding) return;
    dispatch(sessionEnding());
    await Promise.all([deleteToken(adapters, account), cacheStorage.clear()]);
    await dispatch(activateAccounts(otherAccounts));
  };
}

export function signOut() {
  return async (dispatch, _getState, { http }) => {
    // Signing out must work offline. The token is deleted either way, and its session then expires.
    await http.post("/auth/logout", undefined, { timeout: 3000 }).catch(() => undefined);
    await dispatch(removeActiveAccount());
  };
}

/** Sends a language chosen on this phone, and loads the current user and organisation. */
export function refreshAccount() {
  return async (dispatch, getState, { adapters, http, reload }) => {
    const { language, isLanguageUnsent } = selectSettings(getState());
    const previousRole = selectActiveAccount(getState()).user.role;
    const account = await (isLanguageUnsent ? http.patch("/me", { language }) : http.get("/me"));
    if (getState().session.isEnding) return;

    dispatch(accountUpdated(account));
    await saveProfiles(adapters, selectAccounts(getState()));
    // The user may have chosen yet another language while the request was in flight.
    if (selectSettings(getState()).language === language)
      await dispatch(applyLanguage(account.user.language, false));
    if (account.user.role !== previousRole) reload();
  };
}

/** Applies `language` at once. The next sync sends it to the server. */
export function chooseLanguage(language) {
  return applyLanguage(language, true);
}

import { PASSWORD, TEST_LOGINS } from "../seed/logins.js";

async function enterSentCode(driver, api) {
  await driver.press("auth.sendCode");
  await driver.findControl("auth.resendIn").waitFor();
  await driver.fill(
    "auth.code",
    api.gateways.codeDelivery.sentMessages.at(-1).text.match(/\d{6}/)[0],
  );
}

export async function signInAs(driver, api, role) {
  if (role === "farmer") {
    await driver.fill("fields.phone", TEST_LOGINS.farmer);
    await enterSentCode(driver, api);
  } else {
    await driver.press("auth.useEmail");
    await driver.fill("fields.email", TEST_LOGINS[role]);
    await driver.fill("auth.password", PASSWORD);
  }
  await driver.press("auth.signIn");
  await driver.findControl("more.title").waitFor();
}

/** Ends on the form that creates the organisation. */
export async function registerAdmin(driver, api, email) {
  await driver.press("auth.register");
  await driver.fill("auth.yourName", "Dairy Owner");
  await driver.fill("fields.email", email);
  await driver.fill("auth.password", PASSWORD);
  await enterSentCode(driver, api);
  await driver.press("auth.createAccount");
  await driver.findControl("organisation.create").waitFor();
}

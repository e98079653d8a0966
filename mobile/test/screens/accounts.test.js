import { randomInt } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";
import {
  createAdmin,
  createDairy,
  createFarmer,
  createFarmerClient,
  createStaffClient,
  fillFields,
  generateEmail,
  openApp,
  press,
  readSentCode,
  server,
  TEST_PASSWORD,
} from "../support/screens";

function generatePhone() {
  return `+9198${randomInt(10_000_000, 100_000_000)}`;
}

async function enterSentCode(destination) {
  await press("Send code");
  await screen.findByText(/^Code sent/);
  await waitFor(async () => expect(await readSentCode(server, destination)).toBeDefined());
  await fillFields({ "6-digit code": await readSentCode(server, destination) });
}

async function signInWithEmail(email, password = TEST_PASSWORD) {
  await press("Sign in with email");
  await fillFields({ Email: email, Password: password });
  await press("Sign in");
}

test.each([
  ["operator", ["Collect", "Farmers", "History", "Messages", "More"]],
  ["processor", ["Dashboard", "Planning", "Map", "Messages", "More"]],
  ["farmer", ["Home", "History", "Messages", "Training", "More"]],
])("the %s lands on their own tabs", async (role, expectedLabels) => {
  const { admin, site, farmer } = await createDairy(server);

  await openApp(
    await (role === "farmer"
      ? createFarmerClient(admin, farmer)
      : createStaffClient(admin, role, [site])),
  );

  await screen.findByLabelText("More");
  expect(
    screen
      .getAllByLabelText(/./)
      .slice(-5)
      .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]),
  ).toEqual(expectedLabels);
});

test("a wrong password shows an error", async () => {
  const admin = await createAdmin(server);
  await openApp();

  await signInWithEmail(admin.user.email, "wrong-password");

  expect(await screen.findByText("Wrong email or password")).toBeOnTheScreen();
});

test("the token is kept in secure storage only", async () => {
  const admin = await createAdmin(server);
  const { adapters } = await openApp();

  await signInWithEmail(admin.user.email);

  await screen.findByText("Set up your dairy");
  const token = await adapters.secureStorage.getItem(`token.${admin.user.id}`);
  expect(token).toMatch(/^eyJ/);
  expect([...adapters.storage.values.values()].join()).not.toContain(token);
});

test("two farmers who share a phone can switch accounts", async () => {
  const { admin, site } = await createDairy(server);
  const phone = generatePhone();
  await createFarmer(admin, site, { code: "2", name: "First Farmer", phone });
  await createFarmer(admin, site, { code: "3", name: "Second Farmer", phone });
  await openApp();
  await fillFields({ "Phone number": phone });
  await enterSentCode(phone);
  await press("Sign in", "3 · Second Farmer");
  await screen.findByText("Namaste, Second Farmer");

  await press("More", "3 · Second Farmer", "2 · First Farmer");

  expect(await screen.findByText("Namaste, First Farmer")).toBeOnTheScreen();
});

test("a code issued from the farmer's profile signs the farmer in", async () => {
  const { admin, site } = await createDairy(server);
  const { phone } = await createFarmer(admin, site, {
    code: "2",
    name: "Second Farmer",
    phone: generatePhone(),
  });
  await openApp(admin);
  await press("More", "Farmers", "2 · Second Farmer", "Sign-in code");
  const code = (await screen.findByText(/^\d{6}$/)).props.children;
  screen.unmount();

  await openApp();
  await fillFields({ "Phone number": phone, "6-digit code": code });
  await press("Sign in");

  expect(await screen.findByText("Namaste, Second Farmer")).toBeOnTheScreen();
});

test("an emailed code resets the password", async () => {
  const admin = await createAdmin(server);
  const { email } = admin.user;
  await openApp();
  await press("Sign in with email", "Forgot password?");
  await fillFields({ Email: email, "New password": "another-password" });
  await enterSentCode(email);

  await press("Save");

  await screen.findByText("Set up your dairy");
  expect((await admin.post("/auth/login", { email, password: "another-password" })).status).toBe(
    200,
  );
});

test("the chosen language follows the user to a new phone", async () => {
  const admin = await createAdmin(server);
  await openApp(admin);
  await press("More", "Settings", "हिन्दी");
  await waitFor(async () => expect((await admin.get("/me")).body.user.language).toBe("hi"));
  screen.unmount();

  await openApp();
  await signInWithEmail(admin.user.email);

  expect(await screen.findByText(/नमस्ते/)).toBeOnTheScreen();
});

test("an admin adds an operator with a site", async () => {
  const { admin, site } = await createDairy(server);
  await openApp(admin);
  await press("More", "Staff", "Add a staff member");

  await fillFields({ Name: "New Operator", Email: generateEmail(), Password: TEST_PASSWORD });
  await press("Sites", "Rampur", "Done", "Save");

  await screen.findByText("New Operator");
  expect((await admin.get("/users", { role: "operator" })).body.items).toMatchObject([
    { site_ids: [site.id] },
  ]);
});

test("the audit log shows a change of bank details with the masked number", async () => {
  const { admin, farmer } = await createDairy(server);
  await admin.patch(`/farmers/${farmer.id}`, { bank_account: "000123456789" });
  await openApp(admin);

  await press("More", "Audit log");

  expect(await screen.findByText("••••6789")).toBeOnTheScreen();
});

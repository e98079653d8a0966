import { screen, waitFor } from "@testing-library/react-native";
import { clusterPoints, fitRegion } from "../../screens/sites/mapGeometry";
import {
  choosePickedFile,
  createCollection,
  createDairy,
  createFarmer,
  createSite,
  createStaffClient,
  fillFields,
  getCurrentShift,
  openApp,
  press,
  server,
} from "../support/screens";

test("deleting a site that has farmers offers deactivation", async () => {
  const { admin } = await createDairy(server);
  await openApp(admin);

  await press("Sites", "Rampur", "Delete");

  expect(await screen.findByText("Inactive")).toBeOnTheScreen();
});

test("the current location fills a site's position", async () => {
  const { admin, site } = await createDairy(server);
  await openApp(admin);

  await press("Sites", "Rampur", "Use current location", "Save");

  await waitFor(async () =>
    expect((await admin.get(`/sites/${site.id}`)).body).toMatchObject({
      lat: "26.900000",
      lng: "75.800000",
    }),
  );
});

test("a form with typed text stays open unless the user discards it", async () => {
  const { admin } = await createDairy(server);
  const { adapters } = await openApp(admin);
  jest.spyOn(adapters.dialogs, "confirm").mockResolvedValue(false);
  await press("Sites", "Add a site");
  await fillFields({ Name: "Typed name" });

  await press("Back");

  expect(screen.getByDisplayValue("Typed name")).toBeOnTheScreen();
});

test("tapping a marker shows today's litres", async () => {
  const { admin } = await createDairy(server);
  const site = await createSite(admin, { name: "Devpura", lat: 26.4, lng: 75.7 });
  await createCollection(admin, await createFarmer(admin, site), getCurrentShift(admin));
  await openApp(admin);

  await press("Sites", "Show map", "Devpura");

  expect(await screen.findByText("10 L")).toBeOnTheScreen();
});

test("500 sites become at most 25 markers that include every site", () => {
  const points = Array.from({ length: 500 }, (_, index) => ({
    lat: 26 + (index % 20) / 10,
    lng: 75 + Math.floor(index / 20) / 10,
  }));

  const clusters = clusterPoints(points, fitRegion(points));

  expect(clusters.length).toBeLessThanOrEqual(25);
  expect(clusters.flat()).toHaveLength(500);
});

test("the farmer form suggests the next free code", async () => {
  await openApp((await createDairy(server)).admin);

  await press("More", "Farmers", "Register a farmer");

  expect(await screen.findByLabelText("Code")).toHaveDisplayValue("2");
});

test.each([
  [
    { "Account number": "000123456789", "Account number again": "000123456780" },
    "The two account numbers differ",
  ],
  [{ "Branch code (IFSC)": "SBIN123" }, "An IFSC has 11 characters, like SBIN0001234"],
])("the farmer form refuses %j", async (bankFields, expectedMessage) => {
  await openApp((await createDairy(server)).admin);
  await press("More", "Farmers", "Register a farmer");

  await fillFields({ Name: "New Farmer", ...bankFields });
  await press("Save");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("an operator's edit leaves the masked account number unchanged", async () => {
  const { admin, site } = await createDairy(server);
  const { id } = await createFarmer(admin, site, { code: "2", bank_account: "000123456789" });
  await openApp(await createStaffClient(admin, "operator", [site]));
  await press("Farmers", "2 · Test Farmer", "Edit farmer");

  await fillFields({ Village: "Devpura" });
  await press("Save");

  await screen.findByText("Devpura");
  expect((await admin.get(`/farmers/${id}`)).body.bank_account).toBe("000123456789");
});

test("a deleted farmer leaves the list", async () => {
  await openApp((await createDairy(server)).admin);

  await press("More", "Farmers", "1 · Test Farmer", "Edit farmer", "Delete");

  expect(await screen.findByText("No farmers at this site yet")).toBeOnTheScreen();
});

test("an import asks for the milk type when the file has none", async () => {
  const { admin } = await createDairy(server);
  choosePickedFile(await openApp(admin), "farmers.csv", "नाम;गाँव\nसरोज;रामपुर");

  await press(
    "More",
    "Farmers",
    "Import from a file",
    "Choose a file",
    "Buffalo",
    "Import 1 farmer",
  );

  expect(await screen.findByText("Buffalo · रामपुर")).toBeOnTheScreen();
});

test("an import's dry run names the row and column of an error", async () => {
  const { admin } = await createDairy(server);
  choosePickedFile(
    await openApp(admin),
    "farmers.csv",
    "Name,Milk type,Account number\nFirst,Cow,1.23457E+15",
  );

  await press("More", "Farmers", "Import from a file", "Choose a file");

  expect(await screen.findByText("Row 2 · Account number")).toBeOnTheScreen();
});

// The steps from a role's first screen to each screen. A step is a control to press (a translation
// key or a RegExp), or a function of the driver.

const FIRST_FARMER = /^1 · /;
const FIRST_SITE = /^Amarpura$/;
const FARMER_FILE =
  "Name,Mobile,Milk type,Advance,Remarks\nसरोज देवी,9000000901,Cow,1500,2\nMukesh Saini,,Buffalo,,4";

const createFillStep = (key, text) => (driver) => driver.fill(key, text);
const createKeypadStep =
  (...values) =>
  (driver) =>
    driver.typeOnKeypad(...values);
const createFirstRowStep =
  (text) =>
  ({ page }) =>
    page.getByRole("button").filter({ hasText: text }).first().click();
const createWaitStep = (key) => (driver) => driver.findControl(key).waitFor();

const openFirstAmount = createFirstRowStep(/₹/);
const TO_FARMER = ["more.title", "farmers.title", FIRST_FARMER];
const TO_CHART = ["more.title", "rates.title", /^Cow milk, revised$/];
const TO_NEW_CHART = ["more.title", "rates.title", "rates.create"];
const TO_RECEIPTS = [
  "payments.title",
  "filters.anyStatus",
  "cycleStatuses.finalised",
  createFirstRowStep(/Amarpura.*₹/),
];
const TO_RUN = ["payments.title", "payments.payAllSites", "payments.preview"];
const TO_REPORTS = ["more.title", "reports.title"];
const TO_SETTINGS = ["more.title", "settings.title"];

export const SCENES = {
  signedOut: {
    "sign-in-phone": [],
    "sign-in-email": ["auth.useEmail", "auth.signIn"],
    "reset-password": ["auth.useEmail", "auth.forgotPassword"],
    register: ["auth.register"],
    "create-organisation": [(driver) => driver.registerAdmin()],
    setup: [
      createFillStep("organisation.name", "Gokul Dairy"),
      "organisation.create",
      createWaitStep("setup.title"),
    ],
    "no-sites": ["collect.title"],
  },
  admin: {
    dashboard: [],
    "period-filter": ["periods.last7Days"],
    sites: ["sites.title"],
    "site-form": ["sites.title", FIRST_SITE],
    "site-position": ["sites.title", FIRST_SITE, "sites.pickOnMap"],
    "site-summary": ["sites.title", "sites.showMap", FIRST_SITE],
    more: ["more.title"],
    farmers: ["more.title", "farmers.title"],
    "farmer-profile": TO_FARMER,
    "farmer-form": [...TO_FARMER, "farmers.edit"],
    "login-code": [...TO_FARMER, "farmers.loginCode"],
    passbook: [...TO_FARMER, "ledger.passbook"],
    "ledger-entry": [...TO_FARMER, "ledger.passbook", "ledger.add"],
    "farmer-import": ["more.title", "farmers.title", "imports.fromFile"],
    "farmer-import-check": [
      "more.title",
      "farmers.title",
      "imports.fromFile",
      (driver) => driver.pickFile("imports.chooseFile", "farmers.csv", FARMER_FILE),
    ],
    "rate-charts": ["more.title", "rates.title"],
    "rate-chart": TO_CHART,
    "rate-editor": [...TO_CHART, "common.edit"],
    "rate-details": [...TO_CHART, "common.edit", "common.next"],
    "rate-impact": [
      "more.title",
      "rates.title",
      /^Cow milk$/,
      "rates.copy",
      "common.next",
      "common.next",
    ],
    "new-rate-chart": TO_NEW_CHART,
    "rate-formula": [...TO_NEW_CHART, "formulas.solids"],
    "rate-bands": [...TO_NEW_CHART, "rates.byHand", "rates.fatBands"],
    "rate-cell": [...TO_NEW_CHART, "rates.byHand", createFirstRowStep(/^–$/)],
    payments: ["payments.title"],
    "new-cycle": ["payments.title", "payments.newCycle"],
    "payment-run": TO_RUN,
    "cycle-preview": [...TO_RUN, FIRST_SITE],
    "cycle-review": [...TO_RUN, FIRST_SITE, "review.count_other"],
    "cycle-receipts": TO_RECEIPTS,
    receipt: [...TO_RECEIPTS, FIRST_FARMER],
    "mark-paid": [...TO_RECEIPTS, FIRST_FARMER, "payouts.markPaid"],
    "unpaid-cycles": ["payments.title", "payouts.title"],
    payout: ["payments.title", "payouts.title", "sites.count_other"],
    "bank-file": [...TO_RECEIPTS, "payouts.title", "payouts.createBankFile"],
    "bank-files": ["payments.title", "payouts.bankFiles"],
    reports: TO_REPORTS,
    ...Object.fromEntries(
      ["production", "quality", "payments", "rejections", "operations"].map((name) => [
        `report-${name}`,
        [...TO_REPORTS, `reportNames.${name}`],
      ]),
    ),
    "override-requests": ["more.title", "overrides.title"],
    "override-request": ["more.title", "overrides.title", FIRST_FARMER],
    staff: ["more.title", "staff.title"],
    "staff-form": ["more.title", "staff.title", /^Amarpura Counter$/],
    "audit-log": ["more.title", "audit.title"],
    "article-form": ["more.title", "training.title", "training.add"],
    settings: TO_SETTINGS,
    organisation: [...TO_SETTINGS, "organisation.title"],
    "change-password": [...TO_SETTINGS, "auth.changePassword"],
    accounts: ["more.title", /^Head Office$/],
  },
  operator: {
    collect: [createKeypadStep("7", "12.45", "4.2", "8.6")],
    "collect-reject": [createKeypadStep("7", "12.45"), "collect.reject"],
    "find-farmer": ["collect.findFarmer"],
    "shift-choice": [FIRST_SITE],
    shift: ["shift.title"],
    history: ["history.title"],
    collection: [createKeypadStep("8", "9.5", "4.0", "8.5"), "common.save", "shift.title", /^8 · /],
    "collection-edit": ["shift.title", /^8 · /, "common.edit"],
    "sync-queue": [createKeypadStep("8", "3", "4.0", "8.5"), "common.save", "sync.attentionCount"],
    "failed-operation": ["sync.attentionCount", /^8 · /],
    "hardware-scan": ["hardware.title", "hardware.scan"],
    hardware: ["hardware.title", "hardware.scan", /^Fake milk box$/, createWaitStep("fields.clr")],
    "collect-box": [createKeypadStep("10"), createWaitStep(/^₹/)],
    messages: ["messages.title"],
    "new-message": ["messages.title", "messages.new"],
  },
  processor: { planning: ["planning.title"], map: ["map.title"] },
  farmer: {
    "farmer-home": [],
    "farmer-card": ["farmers.card"],
    "farmer-collection": [openFirstAmount],
    notifications: ["notifications.title"],
    thread: ["messages.title", "messages.messageCenter"],
    training: ["training.title"],
    article: ["training.title", ({ page }) => page.getByRole("button").nth(2).click()],
  },
};

import { addAuditRoutes } from "./modules/audit/routes.js";
import { addAuthRoutes } from "./modules/auth/routes.js";
import { addCollectionRoutes } from "./modules/collections/routes.js";
import { addCycleRoutes } from "./modules/cycles/routes.js";
import { addExplanationRoutes } from "./modules/explanations/routes.js";
import { addFarmerSummaryRoutes } from "./modules/farmerSummaries/routes.js";
import { addFarmerRoutes } from "./modules/farmers/routes.js";
import { addHealthRoutes } from "./modules/health/routes.js";
import { addHistoryRoutes } from "./modules/history/routes.js";
import { addImportRoutes } from "./modules/imports/routes.js";
import { addLedgerRoutes } from "./modules/ledger/routes.js";
import { addMessageRoutes } from "./modules/messages/routes.js";
import { addNotificationRoutes } from "./modules/notifications/routes.js";
import { addOrganisationRoutes } from "./modules/organisations/routes.js";
import { addOverrideRequestRoutes } from "./modules/overrideRequests/routes.js";
import { addPaymentRunRoutes } from "./modules/paymentRuns/routes.js";
import { addPayoutRoutes } from "./modules/payouts/routes.js";
import { addPlanningRoutes } from "./modules/planning/routes.js";
import { addRateChartRoutes } from "./modules/rateCharts/routes.js";
import { addReceiptRoutes } from "./modules/receipts/routes.js";
import { addReportRoutes } from "./modules/reports/routes.js";
import { addSiteRoutes } from "./modules/sites/routes.js";
import { addSyncRoutes } from "./modules/sync/routes.js";
import { addTrainingRoutes } from "./modules/training/routes.js";
import { addUserRoutes } from "./modules/users/routes.js";

/** Routes that work without an organisation. Each authenticates its own requests if needed. */
export const ACCOUNT_ROUTES = [addHealthRoutes, addAuthRoutes, addOrganisationRoutes];

/** Routes that require a session and an organisation. */
export const ORGANISATION_ROUTES = [
  addAuditRoutes,
  addCollectionRoutes,
  addCycleRoutes,
  addExplanationRoutes,
  addFarmerSummaryRoutes,
  addFarmerRoutes,
  addHistoryRoutes,
  addImportRoutes,
  addLedgerRoutes,
  addMessageRoutes,
  addNotificationRoutes,
  addOverrideRequestRoutes,
  addPaymentRunRoutes,
  addPayoutRoutes,
  addPlanningRoutes,
  addRateChartRoutes,
  addReceiptRoutes,
  addReportRoutes,
  addSiteRoutes,
  addSyncRoutes,
  addTrainingRoutes,
  addUserRoutes,
];

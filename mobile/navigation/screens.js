import AccountsScreen from "../screens/auth/AccountsScreen";
import CreateOrganisationScreen from "../screens/auth/CreateOrganisationScreen";
import RegisterScreen from "../screens/auth/RegisterScreen";
import ResetPasswordScreen from "../screens/auth/ResetPasswordScreen";
import SignInScreen from "../screens/auth/SignInScreen";
import CollectScreen from "../screens/collect/CollectScreen";
import HardwareScreen from "../screens/collect/HardwareScreen";
import ShiftChoiceScreen from "../screens/collect/ShiftChoiceScreen";
import ShiftScreen from "../screens/collect/ShiftScreen";
import FarmerCardScreen from "../screens/farmers/FarmerCardScreen";
import FarmerFormScreen from "../screens/farmers/FarmerFormScreen";
import FarmerImportScreen from "../screens/farmers/FarmerImportScreen";
import FarmerProfileScreen from "../screens/farmers/FarmerProfileScreen";
import FarmersScreen from "../screens/farmers/FarmersScreen";
import CollectionEditScreen from "../screens/history/CollectionEditScreen";
import CollectionScreen from "../screens/history/CollectionScreen";
import HistoryScreen from "../screens/history/HistoryScreen";
import FarmerHomeScreen from "../screens/home/FarmerHomeScreen";
import LedgerEntryFormScreen from "../screens/ledger/LedgerEntryFormScreen";
import PassbookScreen from "../screens/ledger/PassbookScreen";
import MessagesScreen from "../screens/messages/MessagesScreen";
import NewMessageScreen from "../screens/messages/NewMessageScreen";
import NotificationsScreen from "../screens/messages/NotificationsScreen";
import ThreadScreen from "../screens/messages/ThreadScreen";
import CycleReviewScreen from "../screens/payments/CycleReviewScreen";
import CycleScreen from "../screens/payments/CycleScreen";
import NewCycleScreen from "../screens/payments/NewCycleScreen";
import PaymentRunScreen from "../screens/payments/PaymentRunScreen";
import PaymentsScreen from "../screens/payments/PaymentsScreen";
import ReceiptScreen from "../screens/payments/ReceiptScreen";
import PayoutBatchScreen from "../screens/payouts/PayoutBatchScreen";
import PayoutBatchesScreen from "../screens/payouts/PayoutBatchesScreen";
import PayoutScreen from "../screens/payouts/PayoutScreen";
import UnpaidCyclesScreen from "../screens/payouts/UnpaidCyclesScreen";
import NewRateChartScreen from "../screens/rates/NewRateChartScreen";
import RateChartEditorScreen from "../screens/rates/RateChartEditorScreen";
import RateChartScreen from "../screens/rates/RateChartScreen";
import RateChartsScreen from "../screens/rates/RateChartsScreen";
import DashboardScreen from "../screens/reports/DashboardScreen";
import PlanningScreen from "../screens/reports/PlanningScreen";
import ReportScreen from "../screens/reports/ReportScreen";
import ReportsScreen from "../screens/reports/ReportsScreen";
import ChangePasswordScreen from "../screens/settings/ChangePasswordScreen";
import MoreScreen from "../screens/settings/MoreScreen";
import OrganisationScreen from "../screens/settings/OrganisationScreen";
import SettingsScreen from "../screens/settings/SettingsScreen";
import MapScreen from "../screens/sites/MapScreen";
import SiteFormScreen from "../screens/sites/SiteFormScreen";
import SitesScreen from "../screens/sites/SitesScreen";
import AuditLogScreen from "../screens/staff/AuditLogScreen";
import StaffFormScreen from "../screens/staff/StaffFormScreen";
import StaffScreen from "../screens/staff/StaffScreen";
import FailedOperationScreen from "../screens/sync/FailedOperationScreen";
import OverrideRequestScreen from "../screens/sync/OverrideRequestScreen";
import OverrideRequestsScreen from "../screens/sync/OverrideRequestsScreen";
import SyncQueueScreen from "../screens/sync/SyncQueueScreen";
import ArticleFormScreen from "../screens/training/ArticleFormScreen";
import ArticleScreen from "../screens/training/ArticleScreen";
import TrainingScreen from "../screens/training/TrainingScreen";

export const AUTH_SCREENS = {
  SignIn: SignInScreen,
  Register: RegisterScreen,
  ResetPassword: ResetPasswordScreen,
};

export const NEW_ADMIN_SCREENS = {
  CreateOrganisation: CreateOrganisationScreen,
};

export const ORGANISATION_SCREENS = {
  Accounts: AccountsScreen,
  Article: ArticleScreen,
  ArticleForm: ArticleFormScreen,
  AuditLog: AuditLogScreen,
  ChangePassword: ChangePasswordScreen,
  Collect: CollectScreen,
  Collection: CollectionScreen,
  CollectionEdit: CollectionEditScreen,
  Cycle: CycleScreen,
  CycleReview: CycleReviewScreen,
  Dashboard: DashboardScreen,
  FailedOperation: FailedOperationScreen,
  FarmerCard: FarmerCardScreen,
  FarmerForm: FarmerFormScreen,
  FarmerHome: FarmerHomeScreen,
  FarmerImport: FarmerImportScreen,
  FarmerProfile: FarmerProfileScreen,
  Farmers: FarmersScreen,
  Hardware: HardwareScreen,
  History: HistoryScreen,
  LedgerEntryForm: LedgerEntryFormScreen,
  Map: MapScreen,
  Messages: MessagesScreen,
  More: MoreScreen,
  NewCycle: NewCycleScreen,
  NewMessage: NewMessageScreen,
  NewRateChart: NewRateChartScreen,
  Notifications: NotificationsScreen,
  Organisation: OrganisationScreen,
  OverrideRequest: OverrideRequestScreen,
  OverrideRequests: OverrideRequestsScreen,
  Passbook: PassbookScreen,
  PaymentRun: PaymentRunScreen,
  Payments: PaymentsScreen,
  Payout: PayoutScreen,
  PayoutBatch: PayoutBatchScreen,
  PayoutBatches: PayoutBatchesScreen,
  Planning: PlanningScreen,
  RateChart: RateChartScreen,
  RateChartEditor: RateChartEditorScreen,
  RateCharts: RateChartsScreen,
  Receipt: ReceiptScreen,
  Report: ReportScreen,
  Reports: ReportsScreen,
  Settings: SettingsScreen,
  Shift: ShiftScreen,
  ShiftChoice: ShiftChoiceScreen,
  SiteForm: SiteFormScreen,
  Sites: SitesScreen,
  Staff: StaffScreen,
  StaffForm: StaffFormScreen,
  SyncQueue: SyncQueueScreen,
  Thread: ThreadScreen,
  Training: TrainingScreen,
  UnpaidCycles: UnpaidCyclesScreen,
};

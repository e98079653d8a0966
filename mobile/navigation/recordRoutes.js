const RECORD_SCREENS = {
  collection: "Collection",
  passbook: "Passbook",
  receipt: "Receipt",
  cycle: "Cycle",
  rate_chart: "RateChart",
  farmer: "FarmerProfile",
  override_request: "OverrideRequest",
  planning: "Planning",
  thread: "Thread",
};

/** Opens the record that a notification is about, or the inbox if it names none. */
export function openNotifiedRecord(navigation, { record_type, record_id }) {
  navigation.push(RECORD_SCREENS[record_type] ?? "Notifications", { id: record_id });
}

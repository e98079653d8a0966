import { MANUAL_REJECT_REASONS } from "@doodhbahi/domain/collectionRules";
import { MEASUREMENTS } from "@doodhbahi/domain/constants";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Row } from "../../components/layout";
import { useAccount } from "../../hooks/useAccount";
import { useAction } from "../../hooks/useAction";
import { useConfirm } from "../../hooks/useConfirm";
import { useLocale } from "../../hooks/useLocale";
import { spacing } from "../../theme";
import CounterBanners from "./CounterBanners";
import EntryResult from "./EntryResult";
import FarmerInput from "./FarmerInput";
import Keypad from "./Keypad";
import RejectSheet from "./RejectSheet";
import { useEntry } from "./useEntry";
import ValueBox from "./ValueBox";

export default function EntryForm({ shiftKey, isOffClock }) {
  const { t } = useLocale();
  const { isAdmin } = useAccount();
  const confirm = useConfirm();
  const entry = useEntry({ shiftKey, isOffClock });
  const [isRejecting, setIsRejecting] = useState(false);

  /** An operator's second entry is refused by the server, and can then be sent for approval. */
  function confirmSecondEntry() {
    return confirm({
      title: t("collect.alreadyDelivered"),
      message: isAdmin ? t("collect.secondEntryAdmin") : t("collect.secondEntryOperator"),
      confirmLabel: t("collect.saveSecond"),
    });
  }

  const [handleSave] = useAction(async () => {
    if (entry.problem) entry.showProblem(entry.problem);
    else if (!entry.hasDelivered || entry.priced.status === "rejected")
      await entry.saveEntry(entry.priced);
    else if (await confirmSecondEntry())
      await entry.saveEntry({ ...entry.priced, is_override: isAdmin });
  });

  function handleRejectPress() {
    const { problem } = entry.evaluateEntry(MANUAL_REJECT_REASONS[0]);
    if (problem) entry.showProblem(problem);
    else setIsRejecting(true);
  }

  async function handleReject(reason) {
    const { problem, priced } = entry.evaluateEntry(reason);
    if (problem) entry.showProblem(problem);
    else await entry.saveEntry(priced);
    setIsRejecting(false);
  }

  // The form fits a 360×640 screen, and scrolls only with very large system fonts.
  return (
    <>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
      >
        <CounterBanners />
        <FarmerInput entry={entry} siteId={shiftKey.site_id} />
        <Row style={styles.measurements}>
          {Object.keys(MEASUREMENTS).map((field) => (
            <ValueBox
              key={field}
              label={t(`fields.${field}`)}
              value={entry.values[field]}
              isActive={entry.activeField === field}
              style={field === "litres" ? styles.wideBox : styles.box}
              onPress={() => entry.focusField(field)}
            />
          ))}
        </Row>
        <EntryResult entry={entry} />
        <Keypad
          isSaveDisabled={entry.isUnstable}
          onKey={entry.pressKey}
          onClear={entry.clearEntry}
          onNext={entry.focusNextField}
          onReject={handleRejectPress}
          onSave={handleSave}
        />
      </ScrollView>
      {isRejecting && <RejectSheet onReject={handleReject} onClose={() => setIsRejecting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: 6, padding: spacing.small },
  measurements: { alignItems: "stretch", gap: spacing.tiny },
  box: { flex: 1 },
  wideBox: { flex: 1.5 },
});

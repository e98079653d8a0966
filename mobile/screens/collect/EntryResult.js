import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import AppText from "../../components/AppText";
import { Chip } from "../../components/Chips";
import { Fill, Row } from "../../components/layout";
import Pill from "../../components/Pill";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";
import { translateValidation } from "../../hooks/useSchemaForm";
import { hardwareActions } from "../../store/hardware";
import { colors, sizes, spacing, tints } from "../../theme";
import { describeFarmer, describeRejectReason, joinParts } from "../../utils/labels";

/** A value that is still being typed, or not typed yet, is no problem until Save is pressed. */
function isProblemVisible({ problem, showsProblem, activeField }) {
  return (
    showsProblem ||
    (problem.code !== "required" && problem.field !== activeField && problem.field !== "code")
  );
}

/** Returns `{ text, color?, isLarge?, caption? }`: the one thing the operator needs to see now. */
function describeEntry(entry, { t, formatLitres, formatMoney }, isAdmin) {
  const { farmer, priced, problem, lastSaved } = entry;
  const milkType = farmer && t(`milkTypes.${farmer.milk_type}`);
  const duplicateWarning = entry.hasDelivered && t("collect.alreadyDelivered");

  if (entry.isUnstable)
    return { text: t("collect.unstable"), color: tints.warning.text, caption: duplicateWarning };
  if (lastSaved) {
    const outcome =
      lastSaved.status === "rejected"
        ? t("collectionStatuses.rejected")
        : formatMoney(lastSaved.amount);
    return {
      text: joinParts(t("collect.saved"), formatLitres(lastSaved.litres), outcome),
      color: colors.primary,
      caption: describeFarmer(lastSaved),
    };
  }
  if (farmer && !farmer.active) return { text: t("errors.farmer_inactive"), color: colors.danger };
  if (farmer && !entry.hasChart)
    return {
      text: joinParts(milkType, t("rates.empty")),
      color: colors.danger,
      caption: !isAdmin && t("rates.askAdmin"),
    };
  if (priced?.status === "rejected")
    return {
      text: t("collect.rejectedFor", { reason: describeRejectReason(t, priced.reject_reason) }),
      color: colors.danger,
    };
  if (priced) {
    const rate = joinParts(milkType, t("collect.ratePerLitre", { rate: formatMoney(priced.rate) }));
    return {
      text: formatMoney(priced.amount),
      isLarge: true,
      color: duplicateWarning && tints.warning.text,
      caption: duplicateWarning || rate,
    };
  }
  if (isProblemVisible(entry))
    return {
      text: joinParts(
        problem.field && t(`fields.${problem.field}`),
        translateValidation(t, problem),
      ),
      color: colors.danger,
    };
  return duplicateWarning
    ? { text: duplicateWarning, color: tints.warning.text }
    : { text: milkType };
}

export default function EntryResult({ entry }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const locale = useLocale();
  const { t } = locale;
  const { isAdmin } = useAccount();
  // The next farmer's milk can happen to give the same reading as the last one's.
  const canReuseReading = useSelector(({ hardware }) =>
    [hardware.scale, hardware.analyzer].some(
      ({ isSeriesOpen, consumedValues }) =>
        isSeriesOpen && consumedValues && !(Object.keys(consumedValues)[0] in entry.typedValues),
    ),
  );
  const { text, color, isLarge, caption } = describeEntry(entry, locale, isAdmin);

  function renderAccessory() {
    if (!entry.farmer) return null;
    if (!entry.hasChart && isAdmin)
      return <Chip label={t("rates.create")} onPress={() => navigation.navigate("NewRateChart")} />;
    if (canReuseReading)
      return (
        <Chip
          label={t("collect.reuseReading")}
          onPress={() => dispatch(hardwareActions.readingsConfirmed())}
        />
      );
    return null;
  }

  return (
    <Row style={styles.result}>
      <Fill aria-live="polite">
        <AppText variant={isLarge ? "value" : "label"} color={color}>
          {text}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="caption" numberOfLines={1}>
            {caption}
          </AppText>
        )}
      </Fill>
      {renderAccessory() ?? (
        <Pill
          label={t(`sources.${entry.source}`)}
          tint={entry.source === "device" ? "info" : "neutral"}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  result: { minHeight: sizes.control, paddingHorizontal: spacing.small },
});

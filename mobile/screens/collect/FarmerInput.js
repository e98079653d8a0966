import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import AppText from "../../components/AppText";
import IconButton from "../../components/IconButton";
import { Fill, Row } from "../../components/layout";
import OptionSheet from "../../components/OptionSheet";
import Sheet from "../../components/Sheet";
import { useToast } from "../../components/Toast";
import { useAdapters } from "../../hooks/useAdapters";
import { useLocale } from "../../hooks/useLocale";
import { selectFarmerIndex } from "../../store/counter";
import { colors, spacing } from "../../theme";
import { joinParts, translateError } from "../../utils/labels";
import { readScannedCode } from "../../utils/qrCode";
import ValueBox from "./ValueBox";

export function FarmerSheet({ siteId, onSelect, onClose }) {
  const { t } = useLocale();
  const { farmers, byId } = useSelector((state) => selectFarmerIndex(state, siteId));
  const options = farmers
    .filter(({ active }) => active)
    .map(({ id, code, name }) => ({ value: id, label: joinParts(code, name) }));
  return (
    <OptionSheet
      isSearchable
      title={t("collect.findFarmer")}
      options={options}
      onSelect={(id) => onSelect(byId.get(id))}
      onClose={onClose}
    />
  );
}

export default function FarmerInput({
  entry: { code, farmer, activeField, focusField, chooseCode },
  siteId,
}) {
  const { t } = useLocale();
  const { camera } = useAdapters();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState(null);

  async function startScan() {
    await camera.requestPermission();
    setOpenSheet("scan");
  }

  function handleCode(newCode) {
    setOpenSheet(null);
    chooseCode(newCode);
  }

  function handleCameraError(error) {
    setOpenSheet(null);
    showToast(translateError(t, error));
  }

  return (
    <Row style={styles.row}>
      <ValueBox
        label={t("fields.code")}
        value={code}
        isActive={activeField === "code"}
        style={styles.code}
        onPress={() => focusField("code")}
      />
      <Fill aria-live="polite" style={styles.name}>
        {farmer ? (
          <AppText variant="strong" numberOfLines={2}>
            {farmer.name}
          </AppText>
        ) : (
          <AppText variant="detail" color={code ? colors.danger : colors.secondary}>
            {code ? t("errors.unknown_farmer") : t("collect.typeCode")}
          </AppText>
        )}
      </Fill>
      <IconButton
        icon="search-outline"
        label={t("collect.findFarmer")}
        onPress={() => setOpenSheet("search")}
      />
      <IconButton icon="qr-code-outline" label={t("collect.scan")} onPress={startScan} />
      {openSheet === "search" && (
        <FarmerSheet
          siteId={siteId}
          onSelect={(selected) => handleCode(selected.code)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "scan" && (
        <Sheet isTall title={t("collect.scan")} onClose={() => setOpenSheet(null)}>
          <camera.CodeScanner
            style={styles.scanner}
            onCode={(text) => handleCode(readScannedCode(text))}
            onError={handleCameraError}
          />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.tiny },
  code: { width: 88 },
  name: { paddingLeft: spacing.tiny },
  scanner: { flex: 1, margin: spacing.screen },
});

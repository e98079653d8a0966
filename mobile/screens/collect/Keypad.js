import { memo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import Touchable from "../../components/Touchable";
import { useLocale } from "../../hooks/useLocale";
import { colors, radii, sizes, tints } from "../../theme";
import { BACKSPACE_KEY } from "./entry";

const KEY_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  [".", "0", BACKSPACE_KEY],
];
const KEY_GAP = 6;

function ActionKey({ label, tint, style, ...props }) {
  return (
    <Touchable style={[styles.key, { backgroundColor: tint.fill }, style]} {...props}>
      <AppText variant="strong" color={tint.text} isCentered maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const DigitKeys = memo(function DigitKeys({ onKey, onClear }) {
  const { t } = useLocale();

  function renderKey(key) {
    return key === BACKSPACE_KEY ? (
      <Touchable
        key={key}
        aria-label={t("collect.backspace")}
        accessibilityHint={t("collect.clearHint")}
        style={styles.key}
        onPress={() => onKey(key)}
        onLongPress={onClear}
      >
        <Icon name="backspace-outline" size={26} />
      </Touchable>
    ) : (
      <Touchable key={key} aria-label={key} style={styles.key} onPress={() => onKey(key)}>
        <AppText variant="value">{key}</AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.digits}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
});

export default function Keypad({ isSaveDisabled, onKey, onClear, onNext, onReject, onSave }) {
  const { t } = useLocale();
  return (
    <View style={styles.keypad}>
      <DigitKeys onKey={onKey} onClear={onClear} />
      <View style={styles.actions}>
        <ActionKey
          label={t("collect.reject")}
          tint={tints.danger}
          disabled={isSaveDisabled}
          onPress={onReject}
        />
        <ActionKey
          label={t("common.next")}
          tint={tints.info}
          style={styles.tallKey}
          onPress={onNext}
        />
        <ActionKey
          label={t("common.save")}
          tint={{ text: colors.onPrimary, fill: colors.primary }}
          style={styles.tallKey}
          disabled={isSaveDisabled}
          onPress={onSave}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    flexGrow: 1,
    minHeight: 4 * sizes.touchTarget + 3 * KEY_GAP,
    flexDirection: "row",
    gap: KEY_GAP,
  },
  digits: { flex: 5, gap: KEY_GAP },
  actions: { flex: 2, gap: KEY_GAP },
  row: { flex: 1, flexDirection: "row", gap: KEY_GAP },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tallKey: { flex: 1.55 },
});

import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import OptionSheet from "./OptionSheet";
import Touchable from "./Touchable";

export function Chip({ label, endIcon, isSelected, ...props }) {
  const color = isSelected ? colors.onPrimary : colors.label;
  return (
    <Touchable aria-label={label} style={styles.touchTarget} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {endIcon && <Icon name={endIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

export function ChipWrap({ children }) {
  return <View style={styles.wrap}>{children}</View>;
}

/** One line of chips that scrolls to the edges of the screen. */
export function ChipBar({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

/** A choice of one of `options`. The chips wrap, or with `isScrollable` stay on one line. */
export function ChoiceChips({ options, value, isScrollable, onChange }) {
  const Container = isScrollable ? ChipBar : ChipWrap;
  return (
    <Container>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Container>
  );
}

/** A chip that opens `options` in a sheet. `allLabel` adds a first option with no value. */
export function FilterChip({ title, allLabel, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const allOptions = allLabel ? [{ value: undefined, label: allLabel }, ...options] : options;

  function handleSelect(newValue) {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <Chip
        label={allOptions.find((option) => option.value === value)?.label ?? title}
        accessibilityHint={title}
        endIcon="chevron-down"
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={allOptions}
          selectedValues={[value]}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: "center",
  },
  chip: {
    minHeight: 40,
    maxWidth: 280,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.tiny,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  wrap: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.small },
  bar: { flexGrow: 0, marginHorizontal: -spacing.screen },
  barContent: { gap: spacing.small, paddingHorizontal: spacing.screen },
});

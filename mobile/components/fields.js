// Form controls. Each takes `form` (from useSchemaForm), the `name` of its value and a `label`.
import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, Switch } from "react-native";
import { useAdapters } from "../hooks/useAdapters";
import { useLocale } from "../hooks/useLocale";
import { colors, sizes, spacing } from "../theme";
import AppText from "./AppText";
import Button from "./Button";
import { ChoiceChips } from "./Chips";
import Icon from "./Icon";
import IconButton from "./IconButton";
import { Fill, Row } from "./layout";
import OptionSheet from "./OptionSheet";
import TextInputBox, { boxStyles, FieldFrame } from "./TextInputBox";
import Touchable from "./Touchable";

function useField(form, name) {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control: form.control, name });
  return { value, onChange, inputRef: ref, error: fieldState.error?.message };
}

export function TextField({ form, name, label, hint, ...inputProps }) {
  const { value, onChange, inputRef, error } = useField(form, name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInputBox
        ref={inputRef}
        aria-label={label}
        value={value ?? ""}
        onChangeText={onChange}
        hasError={Boolean(error)}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function NumberField(props) {
  return <TextField keyboardType="decimal-pad" {...props} />;
}

export function EmailField(props) {
  const { t } = useLocale();
  return (
    <TextField
      name="email"
      label={t("fields.email")}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...props}
    />
  );
}

export function PasswordField(props) {
  const { t } = useLocale();
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      icon={isVisible ? "eye-off-outline" : "eye-outline"}
      label={isVisible ? t("auth.hidePassword") : t("auth.showPassword")}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      name="password"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="new-password"
      accessory={toggle}
      {...props}
    />
  );
}

export function ChoiceField({ form, name, label, hint, options }) {
  const { value, onChange, error } = useField(form, name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChoiceChips options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

export function SwitchRow({ label, hint, value, onChange }) {
  return (
    <Row style={styles.switchRow}>
      <Fill>
        <AppText variant="strong">{label}</AppText>
        {Boolean(hint) && <AppText variant="detail">{hint}</AppText>}
      </Fill>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.primary, false: colors.secondary }}
        thumbColor={colors.surface}
      />
    </Row>
  );
}

export function SwitchField({ form, name, ...props }) {
  const { value, onChange } = useField(form, name);
  return <SwitchRow value={value} onChange={onChange} {...props} />;
}

/** Shows `text` like an input. A press mounts `renderPicker(close)`. */
function PickerField({ label, hint, error, text, icon, renderPicker }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onPress={() => setIsOpen(true)}
        style={[boxStyles.box, styles.picker, error && boxStyles.invalid]}
      >
        <Fill>
          <AppText numberOfLines={3}>{text}</AppText>
        </Fill>
        <Icon name={icon} size={20} color={colors.secondary} />
      </Touchable>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </FieldFrame>
  );
}

export function DateField({ form, name, label, hint, maxDate }) {
  const { DatePicker } = useAdapters();
  const { formatDate } = useLocale();
  const { value, onChange, error } = useField(form, name);
  const renderPicker = (close) => (
    <DatePicker
      title={label}
      value={value}
      maxDate={maxDate}
      onClose={close}
      onSelect={(date) => {
        close();
        onChange(date);
      }}
    />
  );
  return (
    <PickerField
      label={label}
      hint={hint}
      error={error}
      text={formatDate(value)}
      icon="calendar-outline"
      renderPicker={renderPicker}
    />
  );
}

export function SelectField({ form, name, label, hint, options }) {
  const { t } = useLocale();
  const { value, onChange, error } = useField(form, name);
  const text = options.find((option) => option.value === value)?.label ?? t("common.choose");
  const renderPicker = (close) => (
    <OptionSheet
      title={label}
      options={options}
      selectedValues={[value]}
      onClose={close}
      onSelect={(newValue) => {
        close();
        onChange(newValue);
      }}
    />
  );
  return (
    <PickerField
      label={label}
      hint={hint}
      error={error}
      text={text}
      icon="chevron-down"
      renderPicker={renderPicker}
    />
  );
}

export function MultiSelectField({ form, name, label, emptyLabel, options }) {
  const { t } = useLocale();
  const { value: values, onChange, error } = useField(form, name);
  const text = options
    .filter(({ value }) => values.includes(value))
    .map((option) => option.label)
    .join(", ");
  const toggleValue = (value) =>
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  const renderPicker = (close) => (
    <OptionSheet
      title={label}
      options={options}
      selectedValues={values}
      onSelect={toggleValue}
      onClose={close}
      footer={<Button label={t("common.done")} onPress={close} />}
    />
  );
  return (
    <PickerField
      label={label}
      error={error}
      text={text || emptyLabel}
      icon="chevron-down"
      renderPicker={renderPicker}
    />
  );
}

const styles = StyleSheet.create({
  switchRow: { minHeight: sizes.touchTarget },
  picker: { paddingVertical: spacing.small, paddingRight: spacing.card },
});

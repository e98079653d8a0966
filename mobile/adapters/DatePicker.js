import { formatBusinessDate, parseBusinessDate } from "@doodhbahi/domain/dates";
import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import Button from "../components/Button";
import Sheet from "../components/Sheet";
import { colors } from "../theme";

function AndroidDatePicker({ date, maximumDate, onSelect, onClose }) {
  // The dialog reopens whenever one of its props changes identity, so they are fixed at mount.
  const [pickerProps] = useState({
    value: date,
    maximumDate,
    onValueChange: (_event, selectedDate) => onSelect(formatBusinessDate(selectedDate)),
    onDismiss: onClose,
    onError: onClose,
  });
  return <DateTimePicker mode="date" {...pickerProps} />;
}

function IosDatePicker({ title, date, maximumDate, onSelect, onClose }) {
  const { t, i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(date);
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="light"
        accentColor={colors.primary}
        locale={i18n.language}
        value={selectedDate}
        maximumDate={maximumDate}
        onValueChange={(_event, value) => setSelectedDate(value)}
      />
      <Button label={t("common.done")} onPress={() => onSelect(formatBusinessDate(selectedDate))} />
    </Sheet>
  );
}

/** Shows the platform's picker while mounted. `value` and `maxDate` are business dates. */
export function DatePicker({ value, maxDate, ...props }) {
  const Picker = Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker;
  return (
    <Picker
      date={parseBusinessDate(value)}
      maximumDate={maxDate && parseBusinessDate(maxDate)}
      {...props}
    />
  );
}

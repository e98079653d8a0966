import { getCycleWindow, listRecentWindows } from "@doodhbahi/domain/cycleWindows";
import { addDaysToDate } from "@doodhbahi/domain/dates";
import { reportFiltersSchema } from "@doodhbahi/domain/schemas/reports";
import { useState } from "react";
import { useLocale } from "../hooks/useLocale";
import { useSchemaForm } from "../hooks/useSchemaForm";
import { useToday } from "../hooks/useToday";
import { buildOptions } from "../utils/labels";
import { Chip, ChoiceChips } from "./Chips";
import { DateField } from "./fields";
import { FormSheet } from "./Form";

const PRESETS = {
  today: (today) => ({ start: today, end: today }),
  yesterday: (today) => ({ start: addDaysToDate(today, -1), end: addDaysToDate(today, -1) }),
  last7Days: (today) => ({ start: addDaysToDate(today, -6), end: today }),
  last30Days: (today) => ({ start: addDaysToDate(today, -29), end: today }),
  thisMonth: (today) => ({ ...getCycleWindow("monthly", today), end: today }),
  lastMonth: (today) => listRecentWindows("monthly", today, 2)[1],
  allTime: () => ({}),
};

/** Returns `{ from, to }` of `period`, which is a preset's name or already such a range. */
export function resolvePeriod(period, today) {
  if (typeof period !== "string") return period;
  const { start, end } = PRESETS[period](today);
  return { from: start, to: end };
}

function PeriodSheet({ value, allowsAllTime, onChange, onClose }) {
  const { t } = useLocale();
  const today = useToday();
  const { from = today, to = today } = resolvePeriod(value, today);
  const form = useSchemaForm(reportFiltersSchema, { from, to });
  const presets = Object.keys(PRESETS).filter((preset) => allowsAllTime || preset !== "allTime");
  return (
    <FormSheet
      form={form}
      title={t("filters.period")}
      submitLabel={t("filters.useDates")}
      onSubmit={onChange}
      onClose={onClose}
    >
      <ChoiceChips
        options={buildOptions(presets, (preset) => t(`periods.${preset}`))}
        value={value}
        onChange={onChange}
      />
      <DateField form={form} name="from" label={t("fields.start")} maxDate={today} />
      <DateField form={form} name="to" label={t("fields.end")} maxDate={today} />
    </FormSheet>
  );
}

export default function PeriodFilter({ value, allowsAllTime, onChange }) {
  const { t, formatDateRange } = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(period) {
    setIsOpen(false);
    onChange(period);
  }

  return (
    <>
      <Chip
        label={value.from ? formatDateRange(value.from, value.to) : t(`periods.${value}`)}
        accessibilityHint={t("filters.period")}
        endIcon="chevron-down"
        isSelected={value !== "allTime"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PeriodSheet
          value={value}
          allowsAllTime={allowsAllTime}
          onChange={handleChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

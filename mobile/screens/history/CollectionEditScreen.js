import { mergeUpdate, isCorrection } from "@doodhbahi/domain/collectionRules";
import { SHIFTS } from "@doodhbahi/domain/constants";
import { AUTO_REJECT_REASONS, calculateAmount } from "@doodhbahi/domain/pricing";
import { measurementsSchema } from "@doodhbahi/domain/schemas/collections";
import { dateSchema, reasonSchema } from "@doodhbahi/domain/schemas/fields";
import { skipToken } from "@reduxjs/toolkit/query";
import { useWatch } from "react-hook-form";
import { useDispatch, useSelector } from "react-redux";
import { z } from "zod";
import { useGetRateChartQuery } from "../../api/rateCharts";
import Banner from "../../components/Banner";
import { ChoiceField, DateField, NumberField, TextField } from "../../components/fields";
import { FormScreen } from "../../components/Form";
import { Columns } from "../../components/layout";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useToday } from "../../hooks/useToday";
import { selectChartInForce } from "../../store/counter";
import { correctFailedOperations, updateCollection } from "../../store/sync/operations";
import { AppError } from "../../utils/AppError";
import {
  buildOptions,
  describeFarmer,
  describeRejectReason,
  translateError,
} from "../../utils/labels";
import { describeOutcome } from "../../documents/slip";
import { priceValues } from "../collect/entry";

const editSchema = measurementsSchema.safeExtend({ reason: reasonSchema });
const resubmissionSchema = measurementsSchema.safeExtend({
  date: dateSchema,
  shift: z.enum(SHIFTS),
});

/** Returns `{ edited }`, the collection with `measurements` and its new price, or `{ problem }`. */
function applyEdit(collection, measurements, chart) {
  const merged = mergeUpdate(collection, measurements);
  const { priced, problem } = priceValues(merged, chart);
  const isQualityUnchanged = ["fat", "snf", "water_pct"].every(
    (field) => (merged[field] ?? null) === (collection[field] ?? null),
  );
  // Accepted milk keeps its rate if a newer chart no longer accepts its quality.
  if (collection.status === "accepted" && isQualityUnchanged && priced?.status !== "accepted") {
    return { edited: { ...merged, amount: calculateAmount(merged.litres, merged.rate) } };
  }
  return problem ? { problem } : { edited: { ...merged, ...priced } };
}

/** Edits a collection or, with the `failedOperation` parameter, corrects one that was refused. */
export default function CollectionEditScreen({ navigation, route }) {
  const { collection, failedOperation } = route.params;
  const dispatch = useDispatch();
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const cachedChart = useSelector((state) => selectChartInForce(state, collection));
  // An admin of a large network has only the current site's charts on the phone.
  const { data: ownChart } = useGetRateChartQuery(
    (!cachedChart && collection.chart_id) || skipToken,
  );
  const chart = cachedChart ?? ownChart;
  const form = useSchemaForm(failedOperation ? resubmissionSchema : editSchema, {
    ...collection,
    reason: "",
  });
  const { data: typedMeasurements } = measurementsSchema.safeParse(
    useWatch({ control: form.control }),
  );
  const preview = typedMeasurements && applyEdit(collection, typedMeasurements, chart);

  async function handleSubmit({ reason, date, shift, ...measurements }) {
    const { edited, problem } = applyEdit(collection, measurements, chart);
    if (problem) throw new AppError(problem.field ? "invalid_input" : problem.code);
    await dispatch(
      failedOperation
        ? correctFailedOperations({ ...edited, date, shift })
        : updateCollection(edited, reason),
    );
    navigation.goBack();
  }

  const isManuallyRejected =
    collection.reject_reason && !AUTO_REJECT_REASONS.includes(collection.reject_reason);
  const statusOptions = [
    {
      value: collection.reject_reason,
      label: t("collect.rejectedFor", {
        reason: describeRejectReason(t, collection.reject_reason),
      }),
    },
    { value: null, label: t("collectionStatuses.accepted") },
  ];
  return (
    <FormScreen
      form={form}
      overline={describeFarmer(collection)}
      title={t("history.editEntry")}
      onSubmit={handleSubmit}
    >
      <Columns>
        <NumberField form={form} name="litres" label={t("fields.litres")} />
        <NumberField form={form} name="fat" label={t("fields.fat")} />
        <NumberField form={form} name="snf" label={t("fields.snf")} />
      </Columns>
      <Columns>
        <NumberField form={form} name="clr" label={t("fields.clr")} />
        <NumberField form={form} name="water_pct" label={t("fields.water_pct")} />
      </Columns>
      {isManuallyRejected && (
        <ChoiceField
          form={form}
          name="reject_reason"
          label={t("fields.status")}
          options={statusOptions}
        />
      )}
      {preview?.edited && (
        <Banner
          tint={preview.edited.status === "rejected" ? "danger" : "success"}
          title={describeOutcome(preview.edited, locale)}
        />
      )}
      {preview?.problem && !preview.problem.field && (
        <Banner tint="danger" title={translateError(t, preview.problem)} />
      )}
      {!failedOperation && (
        <TextField
          form={form}
          name="reason"
          label={t("fields.reason")}
          hint={t("history.editHint")}
        />
      )}
      {failedOperation && !isCorrection(failedOperation) && (
        <>
          <DateField form={form} name="date" label={t("fields.date")} maxDate={today} />
          <ChoiceField
            form={form}
            name="shift"
            label={t("fields.shift")}
            options={buildOptions(SHIFTS, (shift) => t(`shifts.${shift}`))}
          />
        </>
      )}
    </FormScreen>
  );
}

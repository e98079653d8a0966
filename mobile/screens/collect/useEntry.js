import { isAcceptedOrPaid } from "@doodhbahi/domain/collectionRules";
import { getFarmerCodeKey } from "@doodhbahi/domain/farmerCodes";
import { useCallback, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useAccount } from "../../hooks/useAccount";
import { useAdapters } from "../../hooks/useAdapters";
import { useLocale } from "../../hooks/useLocale";
import {
  selectChartInForce,
  selectFarmerIndex,
  selectShiftCollections,
  shiftChosen,
} from "../../store/counter";
import { hardwareActions, selectHardware } from "../../store/hardware";
import { saveCollection } from "../../store/sync/operations";
import { applyKey, BACKSPACE_KEY, combineValues, priceValues } from "./entry";

const FIELD_ORDER = ["code", "litres", "fat", "snf", "clr", "water_pct"];
const BLANK_DRAFT = {
  code: "",
  typedValues: {},
  activeField: "code",
  isReplacing: false,
  showsProblem: false,
  lastSaved: null,
};

function findFarmerProblem(code, farmer) {
  if (!code) return { field: "code", code: "required" };
  if (!farmer) return { field: "code", code: "unknown_farmer" };
  return farmer.active ? null : { field: "code", code: "farmer_inactive" };
}

function typeKey(draft, key) {
  const { activeField, code, typedValues, isReplacing } = draft;
  const previousText = (activeField === "code" ? code : typedValues[activeField]) ?? "";
  const text = applyKey(activeField, isReplacing && key !== BACKSPACE_KEY ? "" : previousText, key);
  const change =
    activeField === "code"
      ? { code: text }
      : { typedValues: { ...typedValues, [activeField]: text } };
  return { ...draft, ...change, isReplacing: false, showsProblem: false, lastSaved: null };
}

/** Holds the entry that is being typed for `shiftKey`, and saves it. */
export function useEntry({ shiftKey, isOffClock }) {
  const dispatch = useDispatch();
  const { language, formatSpokenEntry } = useLocale();
  const { organisation } = useAccount();
  const { crashReporter, haptics, speech } = useAdapters();
  const hardware = useSelector(selectHardware);
  const isSpeechEnabled = useSelector((state) => state.settings.isSpeechEnabled);
  const [draft, setDraft] = useState(BLANK_DRAFT);
  // A second tap can arrive before the cleared form has rendered.
  const savedDraftRef = useRef(null);

  const farmer = useSelector((state) =>
    selectFarmerIndex(state, shiftKey.site_id).byCodeKey.get(getFarmerCodeKey(draft.code)),
  );
  const chart = useSelector(
    (state) => farmer && selectChartInForce(state, { ...shiftKey, milk_type: farmer.milk_type }),
  );
  const hasDelivered = useSelector(
    (state) =>
      Boolean(farmer) &&
      selectShiftCollections(state, shiftKey).some(
        (other) => other.farmer_id === farmer.id && isAcceptedOrPaid(other),
      ),
  );
  const { values, source, isUnstable } = combineValues(draft.typedValues, hardware, organisation);

  function updateDraft(changes) {
    setDraft((current) => ({ ...current, lastSaved: null, showsProblem: false, ...changes }));
  }

  function evaluateEntry(reject_reason) {
    const farmerProblem = findFarmerProblem(draft.code, farmer);
    return farmerProblem
      ? { problem: farmerProblem }
      : priceValues({ ...values, reject_reason }, chart);
  }

  // These keep their identity, so the keypad's digits never render again.
  const pressKey = useCallback((key) => setDraft((current) => typeKey(current, key)), []);
  const clearEntry = useCallback(() => setDraft(BLANK_DRAFT), []);

  /** The first digit typed into a newly focused field replaces its text. */
  function focusField(activeField) {
    updateDraft({ activeField, isReplacing: true });
  }

  function showProblem({ field = draft.activeField }) {
    haptics.signalError();
    updateDraft({ activeField: field, isReplacing: true, showsProblem: true });
  }

  /** Rejects, and keeps the form, if the entry cannot be stored. */
  async function saveEntry(pricedValues) {
    if (savedDraftRef.current === draft) return;
    const collection = await dispatch(
      saveCollection({
        ...shiftKey,
        ...pricedValues,
        source,
        farmer_id: farmer.id,
        farmer_code: farmer.code,
        farmer_name: farmer.name,
        milk_type: farmer.milk_type,
      }),
    );
    savedDraftRef.current = draft;
    dispatch(hardwareActions.readingsConsumed());
    if (isOffClock) dispatch(shiftChosen(shiftKey));
    setDraft({ ...BLANK_DRAFT, lastSaved: collection });
    haptics.signalSuccess();
    if (isSpeechEnabled)
      speech.speak(formatSpokenEntry(collection), language).catch(crashReporter.captureError);
  }

  return {
    ...draft,
    ...evaluateEntry(),
    farmer,
    values,
    source,
    isUnstable,
    hasDelivered,
    hasChart: Boolean(chart),
    evaluateEntry,
    pressKey,
    focusField,
    showProblem,
    saveEntry,
    focusNextField: () =>
      focusField(FIELD_ORDER[(FIELD_ORDER.indexOf(draft.activeField) + 1) % FIELD_ORDER.length]),
    chooseCode: (code) => updateDraft({ code, activeField: "litres", isReplacing: true }),
    clearEntry,
  };
}

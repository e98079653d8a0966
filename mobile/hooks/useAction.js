import { useRef, useState } from "react";
import { Linking } from "react-native";
import { useToast } from "../components/Toast";
import { translateError } from "../utils/labels";
import { useAdapters } from "./useAdapters";
import { useConfirm } from "./useConfirm";
import { useLocale } from "./useLocale";

/** Returns a function that gives the message for an error, and reports it if it is unexpected. */
export function useErrorMessage() {
  const { crashReporter } = useAdapters();
  const { t } = useLocale();
  return function getErrorMessage(error) {
    if (error?.name !== "AppError") crashReporter.captureError(error);
    return translateError(t, error);
  };
}

/**
 * Returns `[run, isRunning]`. `run` calls `action` unless it is still running, so a double tap acts
 * once, and shows any failure to the user.
 */
export function useAction(action) {
  const { t } = useLocale();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function showFailure(error) {
    const message = getErrorMessage(error);
    if (!/_denied$/.test(error?.code)) showToast(message);
    else if (
      await confirm({
        title: t("common.permissionNeeded"),
        message,
        confirmLabel: t("common.openSettings"),
      })
    )
      await Linking.openSettings();
  }

  async function run(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      const result = action(...parameters);
      if (result?.then) {
        setIsRunning(true);
        await result;
      }
    } catch (error) {
      await showFailure(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }
  return [run, isRunning];
}

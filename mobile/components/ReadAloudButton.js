import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useAdapters } from "../hooks/useAdapters";
import { useLocale } from "../hooks/useLocale";
import Button from "./Button";

export default function ReadAloudButton({ text, textLanguage }) {
  const { speech } = useAdapters();
  const { t, language } = useLocale();
  useFocusEffect(useCallback(() => () => speech.stop(), [speech]));
  return (
    <Button
      variant="secondary"
      icon="volume-high-outline"
      label={t("common.readAloud")}
      onPress={() => speech.speak(text, textLanguage ?? language)}
    />
  );
}

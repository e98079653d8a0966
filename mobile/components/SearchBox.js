import debounce from "lodash.debounce";
import { useEffect, useMemo } from "react";
import { useLocale } from "../hooks/useLocale";
import EmptyState from "./EmptyState";
import TextInputBox from "./TextInputBox";

const SEARCH_DEBOUNCE_MS = 250;

/** Returns whether any of `texts` contains `search`, ignoring case. */
export function matchesSearch(search, ...texts) {
  return texts.some((text) => text?.toLowerCase().includes(search.toLowerCase()));
}

export function NoMatches() {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="search-outline"
      tint="neutral"
      title={t("common.noMatches")}
      message={t("common.noMatchesHint")}
    />
  );
}

/** `onSearch` must keep its identity between renders, as a state setter does. */
export default function SearchBox({ label, onSearch, ...props }) {
  const handleChange = useMemo(
    () => debounce((text) => onSearch(text.trim()), SEARCH_DEBOUNCE_MS),
    [onSearch],
  );
  useEffect(() => () => handleChange.cancel(), [handleChange]);
  return (
    <TextInputBox
      icon="search-outline"
      aria-label={label}
      placeholder={label}
      maxLength={100}
      autoCorrect={false}
      returnKeyType="search"
      onChangeText={handleChange}
      {...props}
    />
  );
}

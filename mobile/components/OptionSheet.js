import { useState } from "react";
import { useLocale } from "../hooks/useLocale";
import { List } from "./List";
import ListRow from "./ListRow";
import SearchBox, { matchesSearch, NoMatches } from "./SearchBox";
import Sheet from "./Sheet";

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

/** A sheet of `options` (`{ value, label, detail?, icon? }`). A long list is searchable. */
export default function OptionSheet({
  options,
  selectedValues,
  isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH,
  onSelect,
  ...sheetProps
}) {
  const { t } = useLocale();
  const [search, setSearch] = useState("");

  function renderOption({ value, label, detail, icon }) {
    const isSelected = selectedValues?.includes(value);
    const selectionProps = selectedValues && {
      "aria-selected": isSelected,
      endIcon: isSelected ? "checkmark-circle" : null,
    };
    return (
      <ListRow
        key={String(value)}
        icon={icon}
        title={label}
        detail={detail}
        onPress={() => onSelect(value)}
        {...selectionProps}
      />
    );
  }

  if (!isSearchable) return <Sheet {...sheetProps}>{options.map(renderOption)}</Sheet>;
  return (
    <Sheet isTall {...sheetProps}>
      <List
        header={<SearchBox label={t("common.search")} onSearch={setSearch} />}
        items={options.filter(({ label, detail }) => matchesSearch(search, label, detail))}
        getKey={({ value }) => String(value)}
        renderItem={renderOption}
        empty={<NoMatches />}
      />
    </Sheet>
  );
}

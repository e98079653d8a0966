import { useState } from "react";

/** Returns `[filters, bindFilter]`. `bindFilter(name)` gives a control its `value` and `onChange`. */
export function useFilters(initialFilters) {
  const [filters, setFilters] = useState(initialFilters);
  const bindFilter = (name) => ({
    value: filters[name],
    onChange: (value) => setFilters((current) => ({ ...current, [name]: value })),
  });
  return [filters, bindFilter];
}

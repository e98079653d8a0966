import { useState } from "react";
import { useListReceiptsInfiniteQuery } from "../../api/receipts";
import { QueryList } from "../../components/List";
import { ReceiptRow } from "../../components/records";
import SearchBox, { NoMatches } from "../../components/SearchBox";
import { useLocale } from "../../hooks/useLocale";

export default function ReceiptList({ filters, header }) {
  const { t } = useLocale();
  const [search, setSearch] = useState("");
  const query = useListReceiptsInfiniteQuery({ ...filters, search });
  return (
    <QueryList
      query={query}
      header={
        <>
          {header}
          <SearchBox label={t("common.searchNameOrCode")} onSearch={setSearch} />
        </>
      }
      renderItem={(receipt) => <ReceiptRow receipt={receipt} />}
      empty={search ? <NoMatches /> : null}
    />
  );
}

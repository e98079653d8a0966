import { useGetReceiptQuery } from "../../api/receipts";
import Button from "../../components/Button";
import { BalanceCard } from "../../components/cards";
import IconButton from "../../components/IconButton";
import { Card, SectionTitle, ValueRow } from "../../components/layout";
import { QueryList } from "../../components/List";
import { CollectionRow } from "../../components/records";
import Screen from "../../components/Screen";
import { listReceiptTotals, renderReceipts } from "../../documents/receipts";
import { useAccount } from "../../hooks/useAccount";
import { useDocuments } from "../../hooks/useDocuments";
import { useLocale } from "../../hooks/useLocale";
import { describeFarmer } from "../../utils/labels";
import PayoutCard from "../payouts/PayoutCard";
import PayChangeCard from "./PayChangeCard";

export default function ReceiptScreen({ route }) {
  const locale = useLocale();
  const { t, formatDateRange, formatMoney } = locale;
  const { organisation } = useAccount();
  const { printHtml, shareHtmlAsPdf } = useDocuments();
  const query = useGetReceiptQuery(route.params.id);
  const receipt = query.currentData;
  const renderHtml = () => renderReceipts([receipt], organisation);

  function renderCollection(collection) {
    const arrearsProps = collection.is_arrears &&
      collection.status === "paid" && { pill: { label: t("receipt.arrears"), tint: "violet" } };
    return <CollectionRow collection={collection} isOneFarmer {...arrearsProps} />;
  }

  const header = receipt && (
    <>
      <BalanceCard
        label={describeFarmer(receipt)}
        amount={formatMoney(receipt.net)}
        detail={formatDateRange(receipt.start, receipt.end)}
      />
      <Card>
        {listReceiptTotals(receipt, locale).map((row, index) => (
          <ValueRow key={index} {...row} />
        ))}
      </Card>
      <PayoutCard receipt={receipt} />
      <PayChangeCard receiptId={receipt.id} />
      {receipt.collections.length > 0 && <SectionTitle title={t("history.entries")} />}
    </>
  );
  return (
    <Screen
      overline={receipt?.site_name}
      title={
        receipt ? t("receipt.titleWithNumber", { number: receipt.number }) : t("receipt.title")
      }
      actions={
        receipt && (
          <IconButton
            icon="print-outline"
            label={t("common.print")}
            onPress={() => printHtml(renderHtml())}
          />
        )
      }
      footer={
        receipt && (
          <Button
            icon="share-social-outline"
            label={t("receipt.share")}
            onPress={() => shareHtmlAsPdf(`${receipt.number}.pdf`, renderHtml())}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={receipt?.collections ?? []}
        header={header}
        renderItem={renderCollection}
      />
    </Screen>
  );
}

import Big from "big.js";
import { useGetPayChangeQuery } from "../../api/receipts";
import AppText from "../../components/AppText";
import { Card, ValueRow } from "../../components/layout";
import ReadAloudButton from "../../components/ReadAloudButton";
import { useLocale } from "../../hooks/useLocale";

function getDirection(amount) {
  return Number(amount) > 0 ? "up" : "down";
}

export default function PayChangeCard({ receiptId }) {
  const { t, formatMoney, formatMoneyChange } = useLocale();
  const { data: change } = useGetPayChangeQuery(receiptId);
  if (!change?.parts.length) return null;

  const formatSize = (amount) => formatMoney(Big(amount).abs());
  const describeCause = ({ cause, amount }) => t(`payCauses.${cause}.${getDirection(amount)}`);
  const summary = t(
    `payDifference.${Number(change.difference) === 0 ? "same" : getDirection(change.difference)}`,
    { amount: formatSize(change.difference) },
  );
  const spokenParts = change.parts.map(
    (part) =>
      `${describeCause(part)}: ${t(`payAmounts.${getDirection(part.amount)}`, { amount: formatSize(part.amount) })}.`,
  );

  return (
    <Card title={t("receipt.whyChanged")}>
      <AppText>{summary}</AppText>
      {change.parts.map((part) => (
        <ValueRow
          key={part.cause}
          label={describeCause(part)}
          value={formatMoneyChange(part.amount)}
        />
      ))}
      <ReadAloudButton text={[summary, ...spokenParts].join(" ")} />
    </Card>
  );
}

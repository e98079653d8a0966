import { useState } from "react";
import Button from "../../components/Button";
import { useLocale } from "../../hooks/useLocale";
import PayoutSheet from "./PayoutSheet";

export default function MarkPaidButton(sheetProps) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="checkmark"
        label={t("payouts.markPaid")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PayoutSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

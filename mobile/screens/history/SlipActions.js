import { Share } from "react-native";
import { useSelector } from "react-redux";
import { useLazyGetFarmerQuery } from "../../api/farmers";
import { QuickAction, QuickActions } from "../../components/cards";
import { formatSlip, renderSlip } from "../../documents/slip";
import { useAccount } from "../../hooks/useAccount";
import { useAdapters } from "../../hooks/useAdapters";
import { useLocale } from "../../hooks/useLocale";
import { getLocale } from "../../i18n/locale";
import { selectFarmerIndex } from "../../store/counter";
import { AppError } from "../../utils/AppError";

/** Prints, shares or sends the slip in the farmer's language. Works offline for cached farmers. */
export default function SlipActions({ collection }) {
  const { t } = useLocale();
  const { organisation } = useAccount();
  const { printer, sms } = useAdapters();
  const cachedFarmer = useSelector((state) =>
    selectFarmerIndex(state, collection.site_id).byId.get(collection.farmer_id),
  );
  const [fetchFarmer] = useLazyGetFarmerQuery();

  async function buildSlip(render) {
    const { phone, language } = cachedFarmer ?? (await fetchFarmer(collection.farmer_id).unwrap());
    return { phone, content: render(collection, organisation, getLocale(language, organisation)) };
  }

  async function printSlip() {
    await printer.printHtml((await buildSlip(renderSlip)).content);
  }

  async function shareSlip() {
    await Share.share({ message: (await buildSlip(formatSlip)).content });
  }

  async function composeSms() {
    const { phone, content } = await buildSlip(formatSlip);
    if (!phone) throw new AppError("phone_required");
    await sms.compose(phone, content);
  }

  return (
    <QuickActions>
      <QuickAction
        icon="print-outline"
        tint="success"
        label={t("history.printSlip")}
        onPress={printSlip}
      />
      <QuickAction
        icon="share-social-outline"
        tint="info"
        label={t("history.shareSlip")}
        onPress={shareSlip}
      />
      <QuickAction
        icon="chatbox-outline"
        tint="violet"
        label={t("history.sendSms")}
        onPress={composeSms}
      />
    </QuickActions>
  );
}

import Svg, { Path } from "react-native-svg";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import { Card } from "../../components/layout";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import { renderFarmerCards } from "../../documents/farmerCards";
import { useAccount } from "../../hooks/useAccount";
import { useDocuments } from "../../hooks/useDocuments";
import { useLocale } from "../../hooks/useLocale";
import { useSites } from "../../hooks/useSites";
import { colors } from "../../theme";
import { buildQrCode } from "../../utils/qrCode";

export default function FarmerCardScreen({ route: { params: farmer } }) {
  const { t } = useLocale();
  const { organisation } = useAccount();
  const { printHtml } = useDocuments();
  const siteName = useSites().sitesById.get(farmer.site_id)?.name;
  const { viewBox, path } = buildQrCode(farmer.code);

  return (
    <Screen
      title={t("farmers.card")}
      footer={
        <Button
          icon="print-outline"
          label={t("common.print")}
          onPress={() => printHtml(renderFarmerCards([farmer], siteName, organisation))}
        />
      }
    >
      <ScrollContent>
        <Card>
          <Svg width="100%" height={260} viewBox={viewBox}>
            <Path d={path} fill={colors.text} />
          </Svg>
          <AppText variant="amount" isCentered>
            {farmer.code}
          </AppText>
          <AppText variant="strong" isCentered>
            {farmer.name}
          </AppText>
          <AppText variant="detail" isCentered>
            {siteName}
          </AppText>
        </Card>
      </ScrollContent>
    </Screen>
  );
}

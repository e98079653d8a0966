import { useState } from "react";
import { useListCollectionsInfiniteQuery } from "../../api/collections";
import { useGetFarmerQuery, useIssueLoginCodeMutation } from "../../api/farmers";
import AppText from "../../components/AppText";
import { QuickAction, QuickActions } from "../../components/cards";
import IconButton from "../../components/IconButton";
import { Card, ValueRow } from "../../components/layout";
import { QueryContent } from "../../components/QueryState";
import RecentCollections, { RECENT_COLLECTION_COUNT } from "../../components/RecentCollections";
import Screen from "../../components/Screen";
import Sheet from "../../components/Sheet";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";
import { useOpenThread } from "../../hooks/useOpenThread";
import { useSites } from "../../hooks/useSites";
import { joinParts } from "../../utils/labels";

const TEXT_FIELDS = ["phone", "village", "bank_holder", "bank_account", "bank_branch_code"];

function StaffActions({ farmer, navigation }) {
  const { t } = useLocale();
  const openThread = useOpenThread();
  const [issueLoginCode] = useIssueLoginCodeMutation();
  const [loginCode, setLoginCode] = useState(null);
  const { id, code, name, site_id } = farmer;

  async function handleIssueCode() {
    setLoginCode((await issueLoginCode(id).unwrap()).code);
  }

  return (
    <QuickActions>
      <QuickAction
        icon="book-outline"
        tint="success"
        label={t("ledger.passbook")}
        onPress={() => navigation.navigate("Passbook", { id })}
      />
      <QuickAction
        icon="qr-code-outline"
        tint="info"
        label={t("farmers.card")}
        onPress={() => navigation.navigate("FarmerCard", { code, name, site_id })}
      />
      <QuickAction
        icon="key-outline"
        tint="violet"
        label={t("farmers.loginCode")}
        onPress={handleIssueCode}
      />
      <QuickAction
        icon="chatbubble-outline"
        tint="warning"
        label={t("messages.message")}
        onPress={() => openThread({ user_id: farmer.user_id })}
      />
      {loginCode && (
        <Sheet title={t("farmers.loginCode")} onClose={() => setLoginCode(null)}>
          <AppText variant="amount" isCentered isNumeric>
            {loginCode}
          </AppText>
          <AppText isCentered>{t("farmers.loginCodeHint", { name, phone: farmer.phone })}</AppText>
        </Sheet>
      )}
    </QuickActions>
  );
}

export default function FarmerProfileScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useLocale();
  const { canRecord } = useAccount();
  const { sitesById } = useSites();
  const query = useGetFarmerQuery(id);
  const collectionsQuery = useListCollectionsInfiniteQuery({
    farmer_id: id,
    limit: RECENT_COLLECTION_COUNT,
  });

  return (
    <Screen
      title={t("farmers.profile")}
      actions={
        canRecord && (
          <IconButton
            icon="create-outline"
            label={t("farmers.edit")}
            onPress={() => navigation.navigate("FarmerForm", { id })}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(farmer) => (
          <>
            <Card
              title={joinParts(farmer.code, farmer.name, !farmer.active && t("common.inactive"))}
            >
              <ValueRow label={t("fields.site_id")} value={sitesById.get(farmer.site_id)?.name} />
              <ValueRow label={t("fields.milk_type")} value={t(`milkTypes.${farmer.milk_type}`)} />
              {TEXT_FIELDS.map((field) => (
                <ValueRow key={field} label={t(`fields.${field}`)} value={farmer[field]} />
              ))}
            </Card>
            {canRecord && <StaffActions farmer={farmer} navigation={navigation} />}
            <RecentCollections
              query={collectionsQuery}
              isOneFarmer
              onSeeAll={() => navigation.push("History", { farmer: { id, name: farmer.name } })}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

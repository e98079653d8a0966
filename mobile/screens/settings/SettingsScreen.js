import { useDispatch, useSelector } from "react-redux";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import { ChoiceChips } from "../../components/Chips";
import { SwitchRow } from "../../components/fields";
import { Card } from "../../components/layout";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import { FieldFrame } from "../../components/TextInputBox";
import { useAccount } from "../../hooks/useAccount";
import { useAction } from "../../hooks/useAction";
import { useAdapters } from "../../hooks/useAdapters";
import { useConfirm } from "../../hooks/useConfirm";
import { useLocale } from "../../hooks/useLocale";
import { enableNotifications } from "../../store/notificationActions";
import { chooseLanguage, signOut } from "../../store/sessionActions";
import { changeSettings, selectSettings } from "../../store/settings";
import { requestSync } from "../../store/sync/requestSync";
import { selectUnsentCount } from "../../store/sync/syncQueue";
import { AppError } from "../../utils/AppError";
import { LANGUAGE_OPTIONS } from "../../utils/labels";

export default function SettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const confirm = useConfirm();
  const { appVersion } = useAdapters();
  const { organisation, isAdmin, isFarmer, canRecord } = useAccount();
  const settings = useSelector(selectSettings);
  const unsentCount = useSelector(selectUnsentCount);

  const [handleNotificationsChange] = useAction(async (isEnabled) => {
    if (!isEnabled) await dispatch(changeSettings({ areNotificationsEnabled: false }));
    else if (!(await dispatch(enableNotifications()))) throw new AppError("notifications_denied");
  });

  async function handleLanguageChange(language) {
    await dispatch(chooseLanguage(language));
    dispatch(requestSync({ refresh: true }));
  }

  async function handleSignOut() {
    const message =
      unsentCount > 0 ? t("settings.signOutWarning", { count: unsentCount }) : undefined;
    if (
      await confirm({
        title: t("settings.signOutTitle"),
        message,
        confirmLabel: t("settings.signOut"),
        isDestructive: true,
      })
    )
      await dispatch(signOut());
  }

  return (
    <Screen title={t("settings.title")}>
      <ScrollContent>
        <FieldFrame label={t("fields.language")}>
          <ChoiceChips
            options={LANGUAGE_OPTIONS}
            value={settings.language}
            onChange={handleLanguageChange}
          />
        </FieldFrame>
        <Card>
          <SwitchRow
            label={t("notifications.title")}
            hint={t("settings.notificationsHint")}
            value={Boolean(settings.areNotificationsEnabled)}
            onChange={handleNotificationsChange}
          />
          {canRecord && (
            <SwitchRow
              label={t("settings.speech")}
              hint={t("settings.speechHint")}
              value={settings.isSpeechEnabled}
              onChange={(isSpeechEnabled) => dispatch(changeSettings({ isSpeechEnabled }))}
            />
          )}
        </Card>
        {canRecord && (
          <ListRow
            icon="bluetooth"
            title={t("hardware.title")}
            detail={settings.hardwareBox?.name ?? t("hardware.notPaired")}
            onPress={() => navigation.navigate("Hardware")}
          />
        )}
        {isAdmin && (
          <ListRow
            icon="business-outline"
            title={t("organisation.title")}
            detail={organisation.name}
            onPress={() => navigation.navigate("Organisation")}
          />
        )}
        {!isFarmer && (
          <ListRow
            icon="key-outline"
            title={t("auth.changePassword")}
            onPress={() => navigation.navigate("ChangePassword")}
          />
        )}
        <Button
          variant="danger"
          icon="log-out-outline"
          label={t("settings.signOut")}
          onPress={handleSignOut}
        />
        <AppText variant="detail" isCentered>
          {t("settings.version", { version: appVersion })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

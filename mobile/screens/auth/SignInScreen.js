import { useState } from "react";
import { Image, StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import { ChoiceChips } from "../../components/Chips";
import { Card } from "../../components/layout";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import { useLocale } from "../../hooks/useLocale";
import { chooseLanguage } from "../../store/sessionActions";
import { radii, spacing } from "../../theme";
import { APP_NAME, LANGUAGE_OPTIONS } from "../../utils/labels";
import EmailSignIn from "./EmailSignIn";
import PhoneSignIn from "./PhoneSignIn";

const LOGO = require("../../assets/icon.png");

export default function SignInScreen({ navigation }) {
  const dispatch = useDispatch();
  const { t, language } = useLocale();
  const [usesEmail, setUsesEmail] = useState(false);

  return (
    <Screen
      heading={
        <ChoiceChips
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => dispatch(chooseLanguage(value))}
        />
      }
    >
      <ScrollContent>
        <Card style={styles.card}>
          <Image source={LOGO} style={styles.logo} />
          <AppText variant="value" role="heading" isCentered>
            {APP_NAME}
          </AppText>
          {usesEmail ? <EmailSignIn /> : <PhoneSignIn />}
          <Button
            variant="secondary"
            label={usesEmail ? t("auth.usePhone") : t("auth.useEmail")}
            onPress={() => setUsesEmail(!usesEmail)}
          />
          <Button
            variant="link"
            label={t("auth.register")}
            onPress={() => navigation.navigate("Register")}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap, marginVertical: "auto" },
  logo: { alignSelf: "center", width: 72, height: 72, borderRadius: radii.sheet },
});

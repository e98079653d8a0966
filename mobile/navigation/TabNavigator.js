import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGetUnreadMessageCountQuery } from "../api/messages";
import AppText from "../components/AppText";
import Icon from "../components/Icon";
import { useBadge } from "../components/NotificationBell";
import { useAccount } from "../hooks/useAccount";
import { useBoxConnection } from "../hooks/useBoxConnection";
import { useLocale } from "../hooks/useLocale";
import { useNotificationDelivery } from "../hooks/useNotificationDelivery";
import { useSyncTriggers } from "../hooks/useSyncTriggers";
import { colors, spacing } from "../theme";
import { DESTINATIONS, ROLE_DESTINATIONS } from "./destinations";
import { ORGANISATION_SCREENS } from "./screens";

// The default height clips Hindi labels.
const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  const { t } = useLocale();
  const { user } = useAccount();
  const insets = useSafeAreaInsets();
  const messageBadge = useBadge(useGetUnreadMessageCountQuery());
  // The tabs stay mounted for the whole session, so its background work lives here.
  useSyncTriggers();
  useBoxConnection();
  useNotificationDelivery();

  function getTabOptions(name) {
    const { labelKey, icon } = DESTINATIONS[name];
    return {
      tabBarAccessibilityLabel: t(labelKey),
      tabBarLabel: ({ color }) => (
        <AppText
          variant="pill"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.label}
        >
          {t(labelKey)}
        </AppText>
      ),
      tabBarIcon: ({ focused, color }) => (
        <Icon name={focused ? icon : `${icon}-outline`} color={color} />
      ),
      tabBarBadge: name === "Messages" ? messageBadge : undefined,
    };
  }

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondary,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {ROLE_DESTINATIONS[user.role].tabs.map((name) => (
        <Tab.Screen
          key={name}
          name={`${name}Tab`}
          component={ORGANISATION_SCREENS[name]}
          options={getTabOptions(name)}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: "120%", lineHeight: 20, marginHorizontal: -spacing.tiny },
});

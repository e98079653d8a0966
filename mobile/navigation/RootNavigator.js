import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useSelector } from "react-redux";
import { selectActiveAccount } from "../store/session";
import { colors } from "../theme";
import { AUTH_SCREENS, NEW_ADMIN_SCREENS, ORGANISATION_SCREENS } from "./screens";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.background,
    border: colors.border,
    notification: colors.danger,
  },
};

/** The first screen of the returned table is the initial one. */
function getScreens(account) {
  if (!account) return AUTH_SCREENS;
  if (!account.organisation) return NEW_ADMIN_SCREENS;
  // The sign-in screens stay available, for adding another account on a shared phone.
  return { Tabs: TabNavigator, ...ORGANISATION_SCREENS, ...AUTH_SCREENS };
}

export default function RootNavigator() {
  const account = useSelector(selectActiveAccount);
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(getScreens(account)).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

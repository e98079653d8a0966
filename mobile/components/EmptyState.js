import { StyleSheet } from "react-native";
import { spacing } from "../theme";
import AppText from "./AppText";
import { IconTile } from "./Icon";
import { Stack } from "./layout";

/** `children` are the buttons that say what to do next. */
export default function EmptyState({ icon, tint, title, message, children }) {
  return (
    <Stack style={styles.container}>
      <Stack style={styles.text}>
        <IconTile name={icon} tint={tint} size={64} />
        <AppText variant="strong" isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant="detail" isCentered>
            {message}
          </AppText>
        )}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", padding: spacing.screen },
  text: { alignItems: "center", gap: spacing.small },
});

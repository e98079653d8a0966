import { Alert } from "react-native";

export const dialogs = {
  /** Resolves to whether the user confirmed. */
  confirm({ title, message, confirmLabel, cancelLabel, isDestructive }) {
    return new Promise((resolve) => {
      const buttons = [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? "destructive" : "default",
          onPress: () => resolve(true),
        },
      ];
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
    });
  },
};

import { Pressable, StyleSheet } from "react-native";

/** A button that dims while pressed or disabled. `onPress` receives no event. */
export default function Touchable({ style, disabled, onPress, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";
import { colors, radii, tints } from "../theme";

export default function Icon({ name, size = 22, color = colors.label }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

/** An icon in a rounded square. */
export function IconTile({ name, tint = "success", size = 40, fill = tints[tint].fill }) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: fill }]}>
      <Icon name={name} size={size / 2} color={tints[tint].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radii.row },
});

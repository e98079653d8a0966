import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Line } from "react-native-svg";
import IconButton from "../../components/IconButton";
import { Row } from "../../components/layout";
import Touchable from "../../components/Touchable";
import { useLocale } from "../../hooks/useLocale";
import { colors, spacing, tints } from "../../theme";
import { projectPoint, unprojectPoint } from "./mapGeometry";
import { MARKER_WIDTH } from "./MapMarker";

const GRID_POSITIONS = ["20%", "40%", "60%", "80%"];

/**
 * Draws `markers` (`{ key, lat, lng, label, content, onPress }`) by their coordinates alone, for
 * phones that cannot show a street map. `onPress` receives the `{ lat, lng }` of a tap.
 */
export default function CoordinateMap({ region, markers, onRegionChange, onPress }) {
  const { t } = useLocale();
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const [dragOffset, setDragOffset] = useState({ x: 0, y: 0 });

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationX, translationY }) =>
      setDragOffset({ x: translationX, y: translationY }),
    )
    .onEnd(({ translationX, translationY }) => {
      const center = unprojectPoint(region, {
        x: 0.5 - translationX / width,
        y: 0.5 - translationY / height,
      });
      setDragOffset({ x: 0, y: 0 });
      onRegionChange({ ...region, latitude: center.lat, longitude: center.lng });
    });
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .enabled(Boolean(onPress))
    .onEnd(({ x, y }) => onPress(unprojectPoint(region, { x: x / width, y: y / height })));

  function scaleRegion(factor) {
    onRegionChange({
      ...region,
      latitudeDelta: region.latitudeDelta * factor,
      longitudeDelta: region.longitudeDelta * factor,
    });
  }

  function renderMarker(marker) {
    const { x, y } = projectPoint(region, marker);
    const position = {
      left: x * width + dragOffset.x - MARKER_WIDTH / 2,
      bottom: (1 - y) * height - dragOffset.y,
    };
    return (
      <View key={marker.key} style={[styles.marker, position]}>
        {marker.onPress ? (
          <Touchable aria-label={marker.label} onPress={marker.onPress}>
            {marker.content}
          </Touchable>
        ) : (
          marker.content
        )}
      </View>
    );
  }

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
        <View collapsable={false} style={styles.map}>
          <Svg width="100%" height="100%" stroke={colors.border}>
            {GRID_POSITIONS.map((x) => (
              <Line key={x} x1={x} x2={x} y1="0" y2="100%" />
            ))}
            {GRID_POSITIONS.map((y) => (
              <Line key={y} x1="0" x2="100%" y1={y} y2={y} />
            ))}
          </Svg>
          {markers.map(renderMarker)}
        </View>
      </GestureDetector>
      <Row style={styles.zoomButtons}>
        <IconButton
          icon="remove"
          tint="success"
          label={t("map.zoomOut")}
          onPress={() => scaleRegion(2)}
        />
        <IconButton
          icon="add"
          tint="success"
          label={t("map.zoomIn")}
          onPress={() => scaleRegion(0.5)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden", backgroundColor: tints.neutral.fill },
  marker: { position: "absolute" },
  zoomButtons: {
    position: "absolute",
    right: spacing.gap,
    bottom: spacing.gap,
    padding: spacing.tiny,
    borderRadius: 28,
    backgroundColor: colors.surface,
  },
});

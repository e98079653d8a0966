import { useEffect, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Marker } from "react-native-maps";

/** Google Maps puts a marker's bottom edge on its coordinate. Apple Maps needs an offset for that. */
function BottomAnchoredMarker({ marker: { lat, lng, label, content, onPress } }) {
  const [height, setHeight] = useState(0);
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      centerOffset={{ x: 0, y: -height / 2 }}
      accessibilityLabel={label}
      onPress={onPress}
    >
      {/* Android sizes the marker's bitmap by its first native child, so this must not collapse. */}
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {content}
      </View>
    </Marker>
  );
}

/** Has the same props as screens/sites/CoordinateMap. */
function NativeMap({ region, markers, onRegionChange, onPress }) {
  const mapRef = useRef(null);
  const shownRegionRef = useRef(region);

  // Controlling MapView's `region` prop would fight the user's gestures.
  useEffect(() => {
    if (region === shownRegionRef.current) return;
    shownRegionRef.current = region;
    mapRef.current.animateToRegion(region);
  }, [region]);

  function handleRegionChange(newRegion) {
    shownRegionRef.current = newRegion;
    onRegionChange(newRegion);
  }

  function handlePress({ nativeEvent: { action, coordinate } }) {
    if (action !== "marker-press")
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
    >
      {markers.map((marker) => (
        <BottomAnchoredMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}

/** Returns null on Android without a Google Maps key, where mounting the map crashes the app. */
export function getNativeMap({ hasGoogleMapsKey }) {
  return Platform.OS === "android" && !hasGoogleMapsKey ? null : NativeMap;
}

import { useEffect, useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Marker } from "react-native-maps";

/** Has the same props as screens/sites/CoordinateMap. */
function NativeMap({ region, markers, onRegionChange, onPress }) {
  const mapRef = useRef(null);
  const shownRegionRef = useRef(region);

  // Controlling MapView's `region` prop would fight the user's gestures.
  useEffect(() => {
    if (region !== shownRegionRef.current) mapRef.current.animateToRegion(region);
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
        <Marker
          key={marker.key}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          accessibilityLabel={marker.label}
          onPress={marker.onPress}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}

/** Returns null on Android without a Google Maps key, where mounting the map crashes the app. */
export function getNativeMap({ hasGoogleMapsKey }) {
  return Platform.OS === "android" && !hasGoogleMapsKey ? null : NativeMap;
}

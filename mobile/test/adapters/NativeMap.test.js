import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import MapView from "react-native-maps";
import { getNativeMap } from "../../adapters/NativeMap";
import { testOnPlatform } from "./support/platforms";

jest.mock("react-native-maps", () => {
  const React = require("react");
  class MockMapView extends React.Component {
    render() {
      return React.createElement("MapView", this.props);
    }
  }
  MockMapView.prototype.animateToRegion = jest.fn();
  return { __esModule: true, default: MockMapView, Marker: "Marker" };
});

const NativeMap = getNativeMap({ hasGoogleMapsKey: true });
const { animateToRegion } = MapView.prototype;
const INITIAL_REGION = { latitude: 26, longitude: 75, latitudeDelta: 1, longitudeDelta: 1 };
const OTHER_REGION = { ...INITIAL_REGION, latitude: 22 };
const COORDINATE = { latitude: 26.9, longitude: 75.8 };

function renderMap() {
  animateToRegion.mockClear();
  const marker = {
    key: "1",
    lat: 26.9,
    lng: 75.8,
    label: "Plant",
    content: <Text>Pin</Text>,
    onPress: jest.fn(),
  };
  const props = { markers: [marker], onRegionChange: jest.fn(), onPress: jest.fn() };
  render(<NativeMap region={INITIAL_REGION} {...props} />);
  return {
    ...props,
    marker,
    setRegion: (region) => screen.rerender(<NativeMap region={region} {...props} />),
  };
}

testOnPlatform("android", "has no map without a Google Maps key", () => {
  expect(getNativeMap({ hasGoogleMapsKey: false })).toBeNull();
});

testOnPlatform("ios", "needs no Google Maps key", () => {
  expect(getNativeMap({ hasGoogleMapsKey: false })).toBe(NativeMap);
});

test("moves to each region that the screen sets, including the initial one again", () => {
  const { setRegion } = renderMap();

  setRegion(OTHER_REGION);
  setRegion(INITIAL_REGION);

  expect(animateToRegion.mock.calls).toEqual([[OTHER_REGION], [INITIAL_REGION]]);
});

test("reports the region after a gesture", () => {
  const { onRegionChange } = renderMap();

  fireEvent(screen.root, "regionChangeComplete", OTHER_REGION, { isGesture: true });

  expect(onRegionChange).toHaveBeenCalledWith(OTHER_REGION);
});

test("does not move to a region that it reported itself", () => {
  const { setRegion } = renderMap();
  fireEvent(screen.root, "regionChangeComplete", OTHER_REGION);

  setRegion(OTHER_REGION);

  expect(animateToRegion).not.toHaveBeenCalled();
});

test("reports the position of a tap", () => {
  const { onPress } = renderMap();

  fireEvent.press(screen.root, { nativeEvent: { coordinate: COORDINATE } });

  expect(onPress).toHaveBeenCalledWith({ lat: 26.9, lng: 75.8 });
});

test("does not report a tap on a marker as a tap on the map", () => {
  const { onPress } = renderMap();

  fireEvent.press(screen.root, { nativeEvent: { action: "marker-press", coordinate: COORDINATE } });

  expect(onPress).not.toHaveBeenCalled();
});

test("calls the handler of a tapped marker", () => {
  const { marker } = renderMap();

  fireEvent.press(screen.getByLabelText("Plant"));

  expect(marker.onPress).toHaveBeenCalledTimes(1);
});

test("puts the bottom edge of a marker on its coordinate", () => {
  renderMap();

  fireEvent(screen.getByText("Pin"), "layout", { nativeEvent: { layout: { height: 50 } } });

  expect(screen.getByLabelText("Plant").props).toMatchObject({
    coordinate: COORDINATE,
    centerOffset: { x: 0, y: -25 },
  });
});

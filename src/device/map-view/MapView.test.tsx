import { TransformRequestManager } from "@maplibre/maplibre-react-native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { View } from "react-native";
import type { MapViewHandle, MapViewProps } from "@/lib/services/map-view.types";
import { MapView } from "./MapView";

const mockViewState = { center: [-9.14, 38.71], zoom: 13, bounds: [-9.2, 38.6, -9.1, 38.8] };
const mockCamera = { easeTo: jest.fn(), fitBounds: jest.fn() };

jest.mock("@maplibre/maplibre-react-native", () => {
  const { useImperativeHandle } = require("react");
  const { View: HostView } = require("react-native");
  return {
    TransformRequestManager: { addHeader: jest.fn(() => "header-id"), removeHeader: jest.fn() },
    Map: ({ ref, ...props }: { ref: unknown }) => {
      useImperativeHandle(ref, () => ({ getViewState: async () => mockViewState }));
      return <HostView testID="native-map" {...props} />;
    },
    Camera: ({ ref }: { ref: unknown }) => {
      useImperativeHandle(ref, () => mockCamera);
      return null;
    },
    Marker: HostView,
  };
});

const LISBON_CAMERA = { center: { lat: 38.71, lng: -9.14 }, zoom: 13 };

const buildMarker = () => ({
  id: "spot-1",
  coordinates: LISBON_CAMERA.center,
  anchor: "center" as const,
  accessibilityLabel: "Harbour",
  content: <View />,
  onPress: jest.fn(),
});

const pressMarker = (stopPropagation = jest.fn()) =>
  fireEvent.press(screen.getByRole("button", { name: "Harbour" }), { stopPropagation });

const renderMap = (props: Partial<MapViewProps> = {}) =>
  render(
    <MapView
      mapStyle={{ version: 8, sources: {}, layers: [] }}
      authorization={{ urlPrefix: "https://api.pochade.test/", token: "token" }}
      initialCamera={LISBON_CAMERA}
      markers={[]}
      onViewportChange={jest.fn()}
      {...props}
    />,
  );

const emitMapEvent = (name: string, nativeEvent?: object) =>
  act(async () => fireEvent(screen.getByTestId("native-map"), name, { nativeEvent }));

beforeEach(() => {
  jest.clearAllMocks();
});

describe("MapView", () => {
  it.each([
    ["https://api.pochade.test/map/tiles/light/1/0/0", true],
    ["https://api-pochade.test/map/tiles/light/1/0/0", false],
    ["https://tiles.test/?from=https://api.pochade.test/", false],
  ])("adds the token to %s: %p", (url, isExpected) => {
    renderMap();

    const match = jest.mocked(TransformRequestManager.addHeader).mock.lastCall?.[0].match ?? "";

    expect(new RegExp(match).test(url)).toBe(isExpected);
  });

  it("removes the token when it unmounts", () => {
    renderMap().unmount();

    expect(TransformRequestManager.removeHeader).toHaveBeenCalledWith("header-id");
  });

  it("reports the viewport when the style has loaded", async () => {
    const onViewportChange = jest.fn();
    renderMap({ onViewportChange });

    await emitMapEvent("didFinishLoadingStyle");

    const bounds = { north: 38.8, south: 38.6, east: -9.1, west: -9.2 };
    expect(onViewportChange).toHaveBeenCalledWith({ ...LISBON_CAMERA, bounds }, false);
  });

  it("reports a pan as a user gesture", async () => {
    const onViewportChange = jest.fn();
    renderMap({ onViewportChange });
    await emitMapEvent("didFinishLoadingStyle");

    await emitMapEvent("regionDidChange", { ...mockViewState, userInteraction: true });

    expect(onViewportChange).toHaveBeenLastCalledWith(expect.objectContaining(LISBON_CAMERA), true);
  });

  it("defers a camera move until the style has loaded", async () => {
    const ref = createRef<MapViewHandle>();
    renderMap({ ref });
    ref.current?.moveCamera({ center: { lat: 51.5, lng: -0.12 }, zoom: 15 });
    expect(mockCamera.easeTo).not.toHaveBeenCalled();

    await emitMapEvent("didFinishLoadingStyle");

    expect(mockCamera.easeTo.mock.calls).toMatchObject([[{ center: [-0.12, 51.5], zoom: 15 }]]);
  });

  it("stops a marker press from reaching the map", () => {
    const marker = buildMarker();
    const stopPropagation = jest.fn();
    renderMap({ markers: [marker] });

    pressMarker(stopPropagation);

    expect(marker.onPress).toHaveBeenCalledTimes(1);
    expect(stopPropagation).toHaveBeenCalledTimes(1);
  });

  it("ignores a map press that follows a marker press without a new touch", async () => {
    const onPress = jest.fn();
    renderMap({ markers: [buildMarker()], onPress });
    pressMarker();

    await emitMapEvent("press");

    expect(onPress).not.toHaveBeenCalled();
  });

  it("reports a map press that follows a new touch", async () => {
    const onPress = jest.fn();
    renderMap({ markers: [buildMarker()], onPress });
    pressMarker();

    await emitMapEvent("touchStart");
    await emitMapEvent("press");

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

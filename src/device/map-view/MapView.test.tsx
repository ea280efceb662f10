import { TransformRequestManager } from "@maplibre/maplibre-react-native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform, View } from "react-native";
import type { MapMarker, MapViewHandle, MapViewProps } from "@/lib/services/map-view.types";
import { MapView } from "./MapView";

const mockViewState = { center: [-9.14, 38.71], zoom: 13, bounds: [-9.2, 38.6, -9.1, 38.8] };
const mockMap = { getViewState: async () => mockViewState, project: async () => [100, 200] };
const mockCamera = { easeTo: jest.fn(), fitBounds: jest.fn() };

jest.mock("@maplibre/maplibre-react-native", () => {
  const { useImperativeHandle } = require("react");
  const { View: HostView } = require("react-native");
  return {
    TransformRequestManager: { addHeader: jest.fn(() => "header-id"), removeHeader: jest.fn() },
    Map: ({ ref, ...props }: { ref: unknown }) => {
      useImperativeHandle(ref, () => mockMap);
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

const buildMarker = (overrides: Partial<MapMarker> = {}): MapMarker => ({
  id: "spot-1",
  coordinates: LISBON_CAMERA.center,
  anchor: "center",
  accessibilityLabel: "Harbour",
  content: <View />,
  onPress: jest.fn(),
  ...overrides,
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

describe("MapView with overlapping markers", () => {
  /** Stacks the markers at the point (100, 200), and returns a mock that gets each pressed id. */
  const renderOverlappingMarkers = () => {
    const onPress = jest.fn();
    const stack = [
      { id: "lower", anchor: "center", edge: 100 },
      { id: "middle", anchor: "center", edge: 40 },
      { id: "upper", anchor: "bottom", edge: 30 },
    ] as const;
    renderMap({
      markers: stack.map(({ id, anchor }) =>
        buildMarker({ id, anchor, accessibilityLabel: id, onPress: () => onPress(id) }),
      ),
    });
    for (const { id, edge } of stack) {
      fireEvent(screen.getByRole("button", { name: id }), "layout", {
        nativeEvent: { layout: { width: edge, height: edge } },
      });
    }
    return onPress;
  };

  const emitLowerMarkerEvent = (name: string, nativeEvent: object) =>
    act(async () =>
      fireEvent(screen.getByRole("button", { name: "lower" }), name, {
        nativeEvent,
        stopPropagation: jest.fn(),
      }),
    );

  afterEach(() => {
    jest.restoreAllMocks();
  });

  it.each([
    [[100, 190], "upper"],
    [[100, 175], "upper"],
    [[100, 210], "middle"],
    [[118, 190], "middle"],
    [[125, 190], "lower"],
    [[100, 165], "lower"],
  ])("gives an Android tap at %j to the %s marker", async (point, expectedId) => {
    jest.replaceProperty(Platform, "OS", "android");
    const onPress = renderOverlappingMarkers();

    await emitLowerMarkerEvent("press", { point });

    expect(onPress.mock.calls).toEqual([[expectedId]]);
  });

  it("gives an iOS tap to the marker that reports it", async () => {
    const onPress = renderOverlappingMarkers();

    await emitLowerMarkerEvent("press", { point: [100, 200] });

    expect(onPress.mock.calls).toEqual([["lower"]]);
  });

  it("lets a screen reader activate a covered marker", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const onPress = renderOverlappingMarkers();

    await emitLowerMarkerEvent("accessibilityAction", { actionName: "activate" });

    expect(onPress.mock.calls).toEqual([["lower"]]);
  });
});

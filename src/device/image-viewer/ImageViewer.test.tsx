import { fireEvent, render, screen } from "@testing-library/react-native";
import { useEffect } from "react";
import { Dimensions, View, VirtualizedList } from "react-native";
import type { ImageViewerProps } from "@/lib/services/native-view.types";
import { ImageViewer } from "./ImageViewer";

jest.useFakeTimers();
jest.mock("react-native-image-viewing/dist/hooks/useImageDimensions", () => () => ({
  width: 400,
  height: 300,
}));

const buildViewer = (props: Partial<ImageViewerProps>) => (
  <ImageViewer
    imageUris={["file:///1.jpg", "file:///2.jpg"]}
    initialIndex={0}
    onIndexChange={jest.fn()}
    onLongPress={jest.fn()}
    onClose={jest.fn()}
    header={<View />}
    {...props}
  />
);

const Caption = ({ label, onMount }: { label: string; onMount?: () => void }) => {
  useEffect(() => onMount?.(), [onMount]);
  return <View aria-label={label} />;
};

describe("ImageViewer", () => {
  it("shows the latest header", () => {
    render(buildViewer({ header: <Caption label="Harbour" /> }));

    screen.rerender(buildViewer({ header: <Caption label="Lemons" /> }));

    expect(screen.getByLabelText("Lemons")).toBeOnTheScreen();
  });

  it("keeps the header mounted when the index changes", () => {
    const onMount = jest.fn();
    render(buildViewer({ header: <Caption label="1 of 2" onMount={onMount} /> }));

    screen.rerender(
      buildViewer({ initialIndex: 1, header: <Caption label="2 of 2" onMount={onMount} /> }),
    );

    expect(onMount).toHaveBeenCalledTimes(1);
  });

  it("reports the index after a swipe", () => {
    const onIndexChange = jest.fn();
    render(buildViewer({ onIndexChange }));

    fireEvent(screen.UNSAFE_getByType(VirtualizedList), "momentumScrollEnd", {
      nativeEvent: { contentOffset: { x: Dimensions.get("screen").width } },
    });

    expect(onIndexChange).toHaveBeenLastCalledWith(1);
  });
});

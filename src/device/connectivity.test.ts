import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import { createConnectivity } from "./connectivity";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock("react-native", () => ({ AppState: { addEventListener: jest.fn() } }));

const flushPromises = () => new Promise(setImmediate);

const startConnectivity = async (initialState: NetworkState) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(initialState);
  const connectivity = createConnectivity();
  await flushPromises();
  return connectivity;
};

const emitNetworkState = (state: NetworkState) =>
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);

describe("createConnectivity", () => {
  it("is offline after a launch with no network", async () => {
    const connectivity = await startConnectivity({ isConnected: false });

    expect(connectivity.isOnline()).toBe(false);
  });

  it("is online on a network that fails the system's reachability probe", async () => {
    const connectivity = await startConnectivity({ isConnected: true, isInternetReachable: false });

    expect(connectivity.isOnline()).toBe(true);
  });

  it("calls a listener only when the state changes", async () => {
    const listener = jest.fn();
    (await startConnectivity({ isConnected: true })).subscribe(listener);

    emitNetworkState({ isConnected: true });
    emitNetworkState({ isConnected: false });
    emitNetworkState({ isConnected: false });

    expect(listener.mock.calls).toEqual([[false]]);
  });

  it("does not call an unsubscribed listener", async () => {
    const listener = jest.fn();
    const unsubscribe = (await startConnectivity({ isConnected: true })).subscribe(listener);

    unsubscribe();
    emitNetworkState({ isConnected: false });

    expect(listener).not.toHaveBeenCalled();
  });

  it("rereads the state when the app returns to the foreground", async () => {
    const connectivity = await startConnectivity({ isConnected: false });
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("active");
    await flushPromises();

    expect(connectivity.isOnline()).toBe(true);
  });
});

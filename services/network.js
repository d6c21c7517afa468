import NetInfo from "@react-native-community/netinfo";

export function createNetwork() {
  // By default NetInfo polls a Google address. The app's only request must be POST /read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // NetInfo also reports the current state to a new listener. isConnected is null while unknown.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected === false))
  };
}

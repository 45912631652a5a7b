import NetInfo from "@react-native-community/netinfo";

// The system's own word is enough; the library's probe would call a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const isOnline = async (): Promise<boolean> =>
  (await NetInfo.fetch()).isConnected !== false;

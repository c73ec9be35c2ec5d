import NetInfo, { useNetInfo } from '@react-native-community/netinfo';

// By default netinfo pings Google. That is a third-party request, and a school filter would make it say "offline".
NetInfo.configure({ reachabilityShouldRun: () => false });

/** False only with no network at all. A school network with no route to the internet is online. */
export const useOnline = (): boolean => useNetInfo().isConnected !== false;

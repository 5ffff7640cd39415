import NetInfo from '@react-native-community/netinfo';

// By default netinfo polls a Google host on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells `listener` soon whether the device has a connection, and again when that may have changed. */
export function watchConnection(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

import NetInfo from '@react-native-community/netinfo';

let probedUrl;

/** A Wi-Fi login page answers 200 too, but not with JSON. */
const isOurServer = async ({ headers, ok }) =>
  ok && /json/.test(headers.get('content-type'));

// Left alone, NetInfo would probe an address of Google's. Configuring it drops
// its listeners, so it is done once.
function probe(url) {
  if (url === probedUrl) return;
  probedUrl = url;
  NetInfo.configure({
    reachabilityShortTimeout: 3_000,
    reachabilityTest: isOurServer,
    reachabilityUrl: url,
    useNativeReachability: false,
  });
}

/** Calls `onChange(isOnline)` soon, then on each change. It is only a hint. */
export function watchConnection(serverUrl, onChange) {
  probe(`${serverUrl}/health`);
  let wasOnline;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline === wasOnline) return;
    wasOnline = isOnline;
    onChange(isOnline);
  });
}

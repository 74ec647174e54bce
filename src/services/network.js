import NetInfo from '@react-native-community/netinfo';

// NetInfo would poll a Google URL on iOS. The API client's own requests show
// whether the server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

function subscribe(listener) {
  // isConnected is null while unknown, and a request is then worth trying.
  return NetInfo.addEventListener(state =>
    listener(state.isConnected !== false),
  );
}

export const network = { subscribe };

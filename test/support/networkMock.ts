const listeners = new Set();
let isConnected = true;

function getState() {
  return { isConnected, isInternetReachable: isConnected };
}

export function setConnected(value) {
  isConnected = value;
  listeners.forEach((listener) => listener(getState()));
}

export async function getNetworkStateAsync() {
  return getState();
}

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

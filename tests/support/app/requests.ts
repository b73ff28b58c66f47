import { act } from '@testing-library/react-native';

const pendingRequests = new Set();
let deviceNetwork = null;

function trackRequest(request) {
  pendingRequests.add(request);
  return request.finally(() => pendingRequests.delete(request));
}

async function fetchWholeResponse(...fetchArguments) {
  const response = await globalThis.nodeFetch(...fetchArguments);
  await response.clone().arrayBuffer();
  return response;
}

/** The app's `fetch`. It rejects while the launched device is offline. */
export async function fetchFromDevice(...fetchArguments) {
  if (deviceNetwork?.isOnline === false) throw new TypeError('Network request failed');
  return trackRequest(fetchWholeResponse(...fetchArguments));
}

export function attachDevice({ network, syncBackend }) {
  deviceNetwork = network;
  // A Firestore transaction waits for a timer before its first request, so it is tracked as a whole.
  const { writeDirectChange } = syncBackend;
  syncBackend.writeDirectChange = (userId, change) => trackRequest(writeDirectChange(userId, change));
}

export function detachDevice() {
  deviceNetwork = null;
}

/** Resolves once the app has rendered every response and has started no further request. */
export async function waitForRequests() {
  while (pendingRequests.size > 0) await act(() => Promise.allSettled(pendingRequests));
}

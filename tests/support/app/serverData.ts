import { act, waitFor } from '@testing-library/react-native';

import { readCollection, server } from '@/tests/support/server';

// The app keeps rendering while a test reads the server, so these reads run inside act.

export async function readServerDocument(path) {
  return (await act(() => server.firestore.doc(path).get())).data();
}

export async function readServerDocuments(path) {
  return await act(() => readCollection(path));
}

export function waitForServerDocuments(path, expectedDocuments) {
  return waitFor(async () => expect(await readCollection(path)).toMatchObject(expectedDocuments));
}

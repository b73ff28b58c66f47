import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';

import { PROJECT_ID } from '@/dev/emulatorSettings';
import { readEmulatorPorts } from '@/dev/launcher/emulatorEnvironment';
import { createServerDependencies } from '@/functions/src/common/createServerDependencies';

// Throws unless the emulators are running, so that no test can reach a real project.
readEmulatorPorts();

const adminApp = initializeApp({ projectId: PROJECT_ID }, randomUUID());

/** The Admin SDK on the emulators. Test files share the database, so each test uses ids of its own. */
export const server = createServerDependencies(adminApp);

globalThis.afterAll?.(async () => {
  await server.firestore.terminate();
  await deleteApp(adminApp);
});

/** Runs a callable in this process, with its validation and authentication. A null `userId` is signed out. */
export function callAsUser(callable, userId, data, { signedInAt = Date.now(), ip = '127.0.0.1' } = {}) {
  const auth = userId ? { uid: userId, token: { auth_time: Math.floor(signedInAt / 1000) } } : undefined;
  return callable.run({ data, auth, rawRequest: { ip, headers: {} } });
}

export async function readCollection(path) {
  const snapshot = await server.firestore.collection(path).get();
  return snapshot.docs.map((document) => ({ id: document.id, ...document.data() }));
}

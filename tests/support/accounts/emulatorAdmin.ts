import { getApps } from 'firebase/app';
import { getAuth } from 'firebase/auth';

import { PROJECT_ID } from '@/dev/emulatorSettings';
import { HOUR_MS } from '@/domain/localDate';

async function postAsOwner(url, body) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${url} responded with ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Scans every collection at every depth, and returns the paths of the documents that contain any of `values`. */
export async function findDocumentPaths(values) {
  const results = await postAsOwner(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`,
    { structuredQuery: { from: [{ allDescendants: true }] } },
  );
  return results
    .flatMap(({ document }) => document ?? [])
    .filter((document) => values.some((value) => JSON.stringify(document).includes(value)))
    .map(({ name }) => name.split('/documents/')[1]);
}

/** Moves the `auth_time` of this process's sessions of `userId` an hour back. The emulator reads it from `lastLoginAt`. */
export async function backdateSignIn(userId) {
  await postAsOwner(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`,
    { localId: userId, lastLoginAt: String(Date.now() - HOUR_MS) },
  );
  const users = getApps().map((app) => getAuth(app).currentUser);
  await Promise.all(users.filter((user) => user?.uid === userId).map((user) => user.getIdToken(true)));
}

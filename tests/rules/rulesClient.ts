import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';

import { LOOPBACK_HOST, PROJECT_ID } from '@/dev/emulatorSettings';
import { readEmulatorPorts } from '@/dev/launcher/emulatorEnvironment';
import { server } from '@/tests/support/server';

// The SDK logs every denied request.
setLogLevel('silent');

/** A null `userId` is signed out. */
export function connectAsUser(userId, claims = {}) {
  const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, randomUUID()));
  const options = userId ? { mockUserToken: { sub: userId, ...claims } } : {};
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, readEmulatorPorts().firestore, options);
  return firestore;
}

/** Rejects if `request` fails for any reason other than the rules. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Tries every operation on the document at `path`, with `data` as its content. */
export async function listAllowedOperations(firestore, path, data, storedData = data) {
  const reference = doc(firestore, path);
  await server.firestore.doc(path).delete();
  const results = { create: await isAllowed(setDoc(reference, data)) };
  await server.firestore.doc(path).set(storedData);
  results.get = await isAllowed(getDoc(reference));
  results.list = await isAllowed(getDocs(collection(firestore, reference.parent.path)));
  results.update = await isAllowed(setDoc(reference, data));
  results.delete = await isAllowed(deleteDoc(reference));
  await server.firestore.doc(path).delete();
  return Object.keys(results).filter((operation) => results[operation]);
}

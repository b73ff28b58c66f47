import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClient, type FirebaseClient } from '@/services/firebase/firebaseClient';

import { type EmulatorPorts, PROJECT_ID } from './emulatorSettings';

interface EmulatorClientOptions {
  readonly host: string;
  readonly ports: EmulatorPorts;
  readonly persistence: Persistence;
  /** Distinguishes several clients in one process. */
  readonly appName?: string;
}

export function createEmulatorClient({
  host,
  ports,
  persistence,
  appName,
}: EmulatorClientOptions): FirebaseClient {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'demo-api-key' }, appName);
  const client = createFirebaseClient(app, persistence);
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}

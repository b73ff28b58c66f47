import firebaseConfig from './firebase.json';

export const PROJECT_ID = 'demo-wordtide';
export const LOOPBACK_HOST = '127.0.0.1';

export interface EmulatorPorts {
  readonly auth: number;
  readonly firestore: number;
  readonly functions: number;
}

export const DEFAULT_EMULATOR_PORTS: EmulatorPorts = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};

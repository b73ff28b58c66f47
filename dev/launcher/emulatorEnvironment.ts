import { type EmulatorPorts, LOOPBACK_HOST, PROJECT_ID } from '@/dev/emulatorSettings';

/** Points the Admin SDK, in this process and its children, at the emulators. */
export function exportEmulatorEnvironment(ports: EmulatorPorts): void {
  Object.assign(process.env, {
    EMULATOR_PORTS: JSON.stringify(ports),
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
  });
}

export function readEmulatorPorts(): EmulatorPorts {
  if (!process.env.EMULATOR_PORTS) {
    throw new Error('EMULATOR_PORTS is not set; run this through "npm test" or "npm run test:jest"');
  }
  return JSON.parse(process.env.EMULATOR_PORTS) as EmulatorPorts;
}

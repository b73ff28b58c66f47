import { parseArgs } from 'node:util';

import { Command } from 'commander';
import { deleteApp, initializeApp } from 'firebase-admin/app';

import { DEFAULT_EMULATOR_PORTS, PROJECT_ID } from '@/dev/emulatorSettings';
import { exportEmulatorEnvironment } from '@/dev/launcher/emulatorEnvironment';
import { runScript } from '@/dev/launcher/runScript';
import { createServerDependencies } from '@/functions/src/common/createServerDependencies';

import { registerAccessCodeCommands } from './registerAccessCodeCommands';
import { registerAccountCommands } from './registerAccountCommands';
import { registerCourseCommands } from './registerCourseCommands';
import { registerReportCommands } from './registerReportCommands';

/** The commands are registered with their dependencies, so the project is read before commander parses. */
function readProjectId(): string {
  const { values } = parseArgs({
    options: { project: { type: 'string', default: PROJECT_ID } },
    strict: false,
  });
  return String(values.project);
}

runScript(async () => {
  const projectId = readProjectId();
  if (projectId === PROJECT_ID && !process.env.FIRESTORE_EMULATOR_HOST) {
    exportEmulatorEnvironment(DEFAULT_EMULATOR_PORTS);
  }
  const app = initializeApp({ projectId });
  const dependencies = createServerDependencies(app);

  const program = new Command('npm run admin --').option(
    '--project <id>',
    'a Firebase project, reached with Application Default Credentials; the default is the emulators of "npm run dev"',
  );
  registerAccessCodeCommands(program, dependencies);
  registerAccountCommands(program, dependencies);
  registerCourseCommands(program, dependencies);
  registerReportCommands(program, dependencies);

  try {
    await program.parseAsync();
  } finally {
    await deleteApp(app);
  }
});

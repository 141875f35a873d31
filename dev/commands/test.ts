import { once } from 'es-toolkit';
import { execa } from 'execa';
import { addCleanup, runCommand } from '../stack/cleanup';
import { ROOT_DIRECTORY } from '../stack/paths';
import { findChromium } from '../stack/prerequisites';
import { startTestBackend, startTestPreview } from '../stack/testStack';

const startBackendOnce = once(startTestBackend);

async function runTool(command: string, toolArguments: string[]): Promise<void> {
  const subprocess = execa(command, toolArguments, {
    cwd: ROOT_DIRECTORY,
    preferLocal: true,
    stdio: 'inherit',
  });
  addCleanup(() => subprocess.kill());
  await subprocess;
}

async function runPlaywright(projectName: string, filters: string[]): Promise<void> {
  findChromium();
  await startBackendOnce();
  await startTestPreview();
  await runTool('playwright', ['test', `--project=${projectName}`, ...filters]);
}

const SUITES: Record<string, (filters: string[]) => Promise<void>> = {
  unit: (filters) => runTool('vitest', ['run', '--project=unit', ...filters]),
  app: (filters) => runTool('jest', ['--config=app/jest.config.js', ...filters]),
  async integration(filters) {
    await startBackendOnce();
    await runTool('vitest', ['run', '--project=integration', ...filters]);
  },
  e2e: (filters) => runPlaywright('e2e', filters),
  screenshots: (filters) => runPlaywright('screenshots', filters),
};

const DEFAULT_SUITE_NAMES = ['unit', 'app', 'integration', 'e2e'];

runCommand(async () => {
  const [selectedName, ...filters] = process.argv.slice(2);
  for (const name of selectedName ? [selectedName] : DEFAULT_SUITE_NAMES) {
    const runSuite = SUITES[name];
    if (!runSuite) {
      throw new Error(`Unknown suite "${name}". Use ${Object.keys(SUITES).join(', ')}.`);
    }
    await runSuite(filters);
  }
});

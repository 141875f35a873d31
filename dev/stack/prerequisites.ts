import { once } from 'node:events';
import { createServer } from 'node:net';
import { execa } from 'execa';
import which from 'which';

/** By preference: the headless shell opens a page with much less CPU time. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export async function checkPrerequisites(): Promise<void> {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error('The Firebase CLI is missing: `firebase` is not on PATH. See README.md.');
  }
  // macOS has a `java` command also when no runtime is installed.
  const { failed } = await execa('java', ['-version'], { reject: false });
  if (failed) throw new Error('Java is missing: `java -version` failed. See README.md.');
}

export async function checkPortsAreFree(
  host: string,
  ports: Record<string, number>,
): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch(() => {
      throw new Error(`Port ${port} (${name}) is in use. Stop the program that holds it.`);
    });
    await once(server.close(), 'close');
  }
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (executablePath) return executablePath;
  throw new Error('Chromium is missing: put `chromium` on PATH or set CHROMIUM_PATH.');
}

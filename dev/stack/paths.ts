import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** Returns the directory of the bundles, configuration and logs of the stack `stackName`. */
export function getStackDirectory(stackName: string): string {
  return path.join(DEV_DIRECTORY, 'dist', stackName);
}

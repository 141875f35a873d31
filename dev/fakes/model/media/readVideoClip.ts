import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Returns a 6-second H.264 clip with a silent AAC track. */
export function readVideoClip(): Promise<Buffer> {
  return readFile(join(__dirname, 'clip.mp4'));
}

import { MAX_MEDIA_PROMPT_LENGTH, type AudioOptions } from '@keel/core';
import { z } from 'zod';
import type { ModelProvider } from '../services/model/modelProvider';
import { truncateText } from '../truncateText';

/** Below the usual 2.5, so that the recording ends within the requested duration. */
const WORDS_PER_SEC = 2.2;
const MAX_OUTPUT_TOKENS = 2_000;

const voiceoverSchema = z.object({ script: z.string().trim().min(1) });

export interface GeneratedMedia {
  bytes: Buffer;
  /** Text of the reply: the script, if the model wrote one. */
  text?: string;
}

export async function generateAudio(
  modelProvider: ModelProvider,
  prompt: string,
  audio: AudioOptions,
): Promise<GeneratedMedia> {
  switch (audio.mode) {
    case 'script':
      return { bytes: await modelProvider.generateSpeech(prompt) };
    case 'description': {
      const script = await writeScript(modelProvider, prompt, audio.durationSec);
      return { bytes: await modelProvider.generateSpeech(script), text: script };
    }
    case 'sound_effect':
      return { bytes: await modelProvider.generateSoundEffect(prompt, audio.durationSec) };
  }
}

async function writeScript(
  modelProvider: ModelProvider,
  description: string,
  durationSec: number,
): Promise<string> {
  const wordCount = Math.floor(durationSec * WORDS_PER_SEC);
  const instructions = `Write the voiceover that the user describes, in the language of the description.
Use at most ${wordCount} words, and close to that many. The script is read aloud exactly as written, so it holds only the spoken words: no title, speaker names, stage directions or markdown.`;
  const { script } = await modelProvider.generateJson({
    name: 'voiceover_script',
    schema: voiceoverSchema,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: description },
    ],
    maxOutputTokens: MAX_OUTPUT_TOKENS,
  });
  return truncateText(script, MAX_MEDIA_PROMPT_LENGTH);
}

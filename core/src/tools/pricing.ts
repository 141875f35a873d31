import { z } from 'zod';
import type { AudioOptions, ToolRequest } from './toolRequest';

export const creditCostsSchema = z.strictObject({
  text: z.int().min(1),
  webSurcharge: z.int().min(0),
  thinkingSurcharge: z.int().min(0),
  artifact: z.int().min(1),
  audioPer30Seconds: z.int().min(1),
  image: z.int().min(1),
  video: z.int().min(1),
});
export type CreditCosts = z.infer<typeof creditCostsSchema>;

const AUDIO_BILLING_UNIT_SEC = 30;
const SLOW_SPEECH_CHARACTERS_PER_SEC = 10;
/** Chinese, Japanese and Korean characters, each of which is a syllable. */
const SYLLABIC_CHARACTER_PATTERN = /[\u3040-\u9fff\uac00-\ud7af]/g;
const SLOW_SPEECH_SYLLABLES_PER_SEC = 3;

/** Returns the price shown before sending, which is also the amount that the server reserves. */
export function calculatePrice(costs: CreditCosts, toolRequest: ToolRequest, text: string): number {
  switch (toolRequest.tool) {
    case 'none':
      return costs.text;
    case 'web':
      return costs.text + costs.webSurcharge;
    case 'thinking':
      return costs.text + costs.thinkingSurcharge;
    case 'audio':
      return calculateAudioCost(costs, estimateMaxDurationSec(toolRequest.audio, text));
    default:
      return costs[toolRequest.tool];
  }
}

export function calculateAudioCost(costs: CreditCosts, durationSec: number): number {
  return costs.audioPer30Seconds * Math.max(1, Math.ceil(durationSec / AUDIO_BILLING_UNIT_SEC));
}

function estimateMaxDurationSec(audio: AudioOptions, text: string): number {
  if (audio.mode !== 'script') return audio.durationSec;
  const script = text.trim();
  const syllableCount = script.match(SYLLABIC_CHARACTER_PATTERN)?.length ?? 0;
  return (
    syllableCount / SLOW_SPEECH_SYLLABLES_PER_SEC +
    (script.length - syllableCount) / SLOW_SPEECH_CHARACTERS_PER_SEC
  );
}

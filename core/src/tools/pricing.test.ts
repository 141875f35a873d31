import { expect, it } from 'vitest';
import { calculatePrice } from './pricing';

const COSTS = {
  text: 1,
  webSurcharge: 2,
  thinkingSurcharge: 5,
  artifact: 3,
  audioPer30Seconds: 5,
  image: 10,
  video: 40,
};

it.each([
  ['a', 300, 5],
  ['a', 301, 10],
  ['目', 90, 5],
  ['目', 91, 10],
])('prices a script of %s repeated %i times at %i credits', (character, length, expectedPrice) => {
  const toolRequest = { tool: 'audio', audio: { mode: 'script' } } as const;

  expect(calculatePrice(COSTS, toolRequest, character.repeat(length))).toBe(expectedPrice);
});

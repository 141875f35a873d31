import { randomUUID } from 'node:crypto';
import type { Source } from '@keel/core';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { TextResult } from '../services/model/modelProvider';
import { truncateText } from '../truncateText';

const MAX_SOURCE_COUNT = 20;
const MAX_TITLE_LENGTH = 200;

const webUrlSchema = z.url({ protocol: /^https?$/ }).max(2_048);

/** Returns one titled source for each distinct `http` or `https` address among `citations`. */
export function selectSources(citations: TextResult['sources']): Source[] {
  const webCitations = citations.filter(({ url }) => webUrlSchema.safeParse(url).success);
  return uniqBy(webCitations, ({ url }) => url)
    .slice(0, MAX_SOURCE_COUNT)
    .map(({ title, url }) => ({
      id: randomUUID(),
      title: truncateText(title.trim() || new URL(url).hostname, MAX_TITLE_LENGTH),
      url,
    }));
}

import { templateSchema, type Template } from '@keel/core';
import { z } from 'zod';
import business from '../../config/templates/business.json';
import career from '../../config/templates/career.json';
import code from '../../config/templates/code.json';
import planning from '../../config/templates/planning.json';
import social from '../../config/templates/social.json';
import study from '../../config/templates/study.json';
import writing from '../../config/templates/writing.json';
import { parseConfig } from './parseConfig';

/** Parses the content of each file, keyed by its base name. Ids must be unique across files. */
export function parseTemplateFiles(contentByName: Record<string, unknown>): Template[] {
  const usedIds = new Set<string>();
  const uniqueTemplateSchema = templateSchema.superRefine(({ id }, context) => {
    if (usedIds.has(id)) {
      context.addIssue({ code: 'custom', path: ['id'], message: `duplicate id "${id}"` });
    }
    usedIds.add(id);
  });
  return Object.entries(contentByName).flatMap(([name, content]) =>
    parseConfig(`functions/config/templates/${name}.json`, z.array(uniqueTemplateSchema), content),
  );
}

/** In the order that the Playground shows. */
export const TEMPLATES = parseTemplateFiles({
  business,
  career,
  study,
  social,
  writing,
  code,
  planning,
});

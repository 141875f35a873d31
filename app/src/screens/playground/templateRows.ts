import type { Template } from '@keel/core';
import { chunk } from 'es-toolkit/array/chunk';
import { uniq } from 'es-toolkit/array/uniq';
import { matchesSearch } from '../../formatting/matchesSearch';
import type { Tone } from '../../theme';

export type TemplateRow =
  | { type: 'category'; key: string; category: string }
  | { type: 'templates'; key: string; templates: Template[]; tone: Tone };

interface TemplateRowOptions {
  /** Null selects every category. */
  selectedCategory: string | null;
  searchText: string;
  columnCount: number;
}

export function listCategories(templates: readonly Template[]): string[] {
  return uniq(templates.map(({ category }) => category));
}

/** Returns the rows of the grid: each category that has a match, followed by its matches. */
export function buildTemplateRows(
  templates: readonly Template[],
  { selectedCategory, searchText, columnCount }: TemplateRowOptions,
): TemplateRow[] {
  const matches = templates.filter(
    ({ title, description, category }) =>
      (selectedCategory === null || category === selectedCategory) &&
      matchesSearch(`${title} ${description} ${category}`, searchText),
  );
  const allCategories = listCategories(templates);
  return listCategories(matches).flatMap((category): TemplateRow[] => {
    const tone = allCategories.indexOf(category) % 2 === 0 ? 'accent' : 'success';
    const categoryMatches = matches.filter((template) => template.category === category);
    const gridRows = chunk(categoryMatches, columnCount).map((row, index): TemplateRow => ({
      type: 'templates',
      key: `${category}/${index}`,
      templates: row,
      tone,
    }));
    return [{ type: 'category', key: category, category }, ...gridRows];
  });
}

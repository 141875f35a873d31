import axios from 'axios';
import indexFile from '../../firestore.indexes.json';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

interface FieldOverride {
  collectionGroup: string;
  fieldPath: string;
  indexes: (Omit<IndexField, 'fieldPath'> & { queryScope: string })[];
}

interface IndexUsage {
  reports?: { index: Omit<Index, 'collectionGroup'> & { name: string } }[];
}

const fieldOverrides: FieldOverride[] = indexFile.fieldOverrides;

const declaredIndexes: Index[] = [
  ...indexFile.indexes,
  ...fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  ),
];

/** Returns the indexes that the project's queries needed and `firestore.indexes.json` lacks. */
export async function findUndeclaredIndexes(projectId: string): Promise<string[]> {
  const { data } = await axios.get<IndexUsage>(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage`,
    { params: { database: `projects/${projectId}/databases/(default)` } },
  );
  const declaredKeys = declaredIndexes.map(formatIndex);
  return (data.reports ?? [])
    .map(({ index: { name, queryScope, fields } }) => ({
      collectionGroup: name.split('/')[5] ?? '',
      queryScope,
      fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }))
    .filter((index) => !isAutomaticIndex(index))
    .map(formatIndex)
    .filter((key) => !declaredKeys.includes(key));
}

/** Firestore indexes each single field within a collection, unless the field has an override. */
function isAutomaticIndex({ collectionGroup, queryScope, fields }: Index): boolean {
  const [field, ...otherFields] = fields;
  if (!field) return true;
  // Equality filters on these map keys are served by merging single-field indexes.
  if (fields.every(({ fieldPath }) => fieldPath.startsWith('searchTerms.'))) return true;
  const hasOverride = fieldOverrides.some(
    (override) =>
      override.collectionGroup === collectionGroup && override.fieldPath === field.fieldPath,
  );
  return otherFields.length === 0 && queryScope === 'COLLECTION' && !hasOverride;
}

function formatIndex({ collectionGroup, queryScope, fields }: Index): string {
  return JSON.stringify({
    collectionGroup,
    queryScope,
    fields: fields.map(({ fieldPath, order, arrayConfig }) => ({ fieldPath, order, arrayConfig })),
  });
}

import { hasRequestBody, LIMITS } from '@keel/core';
import { cloneDeep, range } from 'es-toolkit';
import { get, set, unset } from 'es-toolkit/compat';
import type { RouteCase } from './routeCase';

export const LONE_SURROGATE = '\ud83d';

const SERVER_FIELDS = { credits: 9_999, plan: 'pro', role: 'admin', userId: 'another-user' };

interface InvalidInput {
  title: string;
  /** The name that the error message must hold. */
  fieldName: string;
  input: object;
}

export function replaceField(input: object, fieldPath: string, value: unknown): object {
  return set(cloneDeep(input), fieldPath, value);
}

/** Returns inputs that each differ from the valid `input` in one field. */
export function listInvalidInputs(routeCase: RouteCase, input: object): InvalidInput[] {
  const serverFieldInputs = Object.entries(SERVER_FIELDS).map(([fieldName, value]) => ({
    title: `server field ${fieldName}`,
    fieldName,
    input: { ...input, [fieldName]: value },
  }));
  const fieldInputs = listFieldPaths(input).flatMap((fieldPath) =>
    Object.entries(varyField(routeCase, input, fieldPath)).map(([fault, invalidInput]) => ({
      title: `${fault} ${fieldPath}`,
      fieldName: fieldPath.replace(/\.\d+$/, '').replace(/.*\./, ''),
      input: invalidInput,
    })),
  );
  return [...serverFieldInputs, ...fieldInputs];
}

function listFieldPaths(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    key,
    ...listFieldPaths(child).map((childPath) => `${key}.${childPath}`),
  ]);
}

function varyField(routeCase: RouteCase, input: object, fieldPath: string): Record<string, object> {
  const { endpoint, optionalFields = [], textFields = [] } = routeCase;
  const value: unknown = get(input, fieldPath);
  const isInUrl = !hasRequestBody(endpoint) || endpoint.path.includes(`:${fieldPath}`);
  const invalidValues = isInUrl
    ? buildInvalidUrlValues(String(value))
    : buildInvalidJsonValues(value, textFields.includes(fieldPath));
  const inputs = Object.fromEntries(
    Object.entries(invalidValues).map(([fault, invalidValue]) => [
      fault,
      replaceField(input, fieldPath, invalidValue),
    ]),
  );
  if (optionalFields.includes(fieldPath)) return inputs;
  const incompleteInput = cloneDeep(input);
  unset(incompleteInput, fieldPath);
  return { ...inputs, missing: incompleteInput };
}

function buildInvalidUrlValues(value: string): Record<string, unknown> {
  return {
    repeated: [value, value],
    oversized: 'a'.repeat(2_000),
    NUL: `${value}\0`,
    slash: 'a/b',
  };
}

function buildInvalidJsonValues(value: unknown, isText: boolean): Record<string, unknown> {
  if (Array.isArray(value)) return { mistyped: {}, oversized: range(101).map(() => value[0]) };
  if (typeof value === 'number') return { mistyped: '1', oversized: 1e300, negative: -1 };
  if (typeof value !== 'string') return { mistyped: 'true' };
  const values = { mistyped: { length: 1 }, oversized: 'A'.repeat(LIMITS.messageLength + 1) };
  return isText ? values : { ...values, NUL: `${value}\0`, surrogate: value + LONE_SURROGATE };
}

import fc from 'fast-check';
import { z } from 'zod';

const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  '_',
  '\\',
  "'; --",
  'a:*&|!(',
  '..',
  'é'.repeat(300),
  '😀',
  '#12ab9f',
  'e30',
  'W10',
];
const EDGE_NUMBERS = [0, -1, 1, 1.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const EDGE_DATES = [
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2020-02-30T00:00:00Z',
  '2100-01-01T00:00:00+23:59',
];

/**
 * Mostly has the shape of `schema`, so that requests get past validation to the code behind it,
 * and holds edge values or values of the wrong type. An id is usually one of `knownIds`, and a
 * property named `token` is usually `validToken`.
 */
export function createArbitraryInput(
  schema: z.ZodType | undefined,
  knownIds: string[],
  validToken?: string,
): fc.Arbitrary<unknown> {
  function createValue(node): fc.Arbitrary<unknown> {
    return fc.oneof(
      { weight: 9, arbitrary: createTypedValue(node) },
      { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
    );
  }

  function createTypedValue(node): fc.Arbitrary<unknown> {
    if (node.anyOf) return fc.oneof(...node.anyOf.map(createTypedValue));
    if (node.enum) return fc.constantFrom(...node.enum);
    if (node.format === 'uuid') return fc.constantFrom(...knownIds);
    if (node.format === 'date-time') return fc.constantFrom(...EDGE_DATES);
    switch (node.type) {
      case 'object': {
        const properties = Object.entries(node.properties ?? {}).map(([name, property]) => [
          name,
          name === 'token'
            ? fc.oneof({ weight: 3, arbitrary: fc.constant(validToken) }, createValue(property))
            : createValue(property),
        ]);
        return fc.record(Object.fromEntries(properties), {
          requiredKeys: node.required ?? [],
          noNullPrototype: true,
        });
      }
      case 'array':
        return fc.array(createValue(node.items), { maxLength: 3 });
      case 'string':
        return fc.oneof(fc.constantFrom(...EDGE_STRINGS), fc.string({ unit: 'binary' }));
      case 'integer':
      case 'number':
        return fc.constantFrom(...EDGE_NUMBERS);
      default:
        return fc.constantFrom(true, false, null);
    }
  }

  if (!schema) return fc.constant(undefined);
  return createValue(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));
}

import fc from 'fast-check';

// prettier-ignore
const AWKWARD_STRINGS = [
  '', ' ', '\0', '\ud800', '\r\n', "'", '"', '\\', '%', '<b>', '{{value}}', '$t(key)', '=1+1', '__proto__', 'constructor',
  '-1', '1e999', '2147483648', 'İ', 'ﷺ', '\u202e', '👩‍🍳', 'e\u0301\u0301', '(((', 'senza', 'peanuts', '卵',
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308];
const MAX_GENERATED_LENGTH = 20_000;

const textArbitrary = fc.oneof(fc.constantFrom(...AWKWARD_STRINGS), fc.string({ unit: 'grapheme' }));
const mistypedArbitrary = fc.oneof(
  textArbitrary,
  fc.constantFrom(null, true, [], {}, ...AWKWARD_NUMBERS),
  fc.jsonValue(),
);

function createStringArbitrary({ format, minLength = 0, maxLength = 100 }) {
  if (format === 'uuid') return fc.uuid({ version: 4 });
  if (format === 'email') return fc.nat().map((number) => `user${number}@example.test`);
  const longText = fc
    .constantFrom('a', 'é', '(', 'a ', '卵')
    .map((unit) => ''.padEnd(Math.min(maxLength, MAX_GENERATED_LENGTH), unit));
  return fc.oneof(fc.string({ minLength, maxLength }), textArbitrary, longText);
}

function createConformingArbitrary(schema) {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map(createConformingArbitrary));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch (schema.type) {
    case 'string':
      return createStringArbitrary(schema);
    case 'integer':
    case 'number':
      return fc.constantFrom(schema.minimum ?? 0, schema.maximum ?? 1, 1, 3);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'array':
      return fc.array(createSchemaArbitrary(schema.items ?? {}), { maxLength: 3 });
    case 'object': {
      const entries = Object.entries(schema.properties ?? {}).map(([key, value]) => [
        key,
        createSchemaArbitrary(value),
      ]);
      return fc.record(Object.fromEntries(entries), { requiredKeys: schema.required ?? [] });
    }
    default:
      return mistypedArbitrary;
  }
}

/** Generates values at and around the limits of a JSON Schema, with a value of another type in some positions. */
export function createSchemaArbitrary(schema) {
  return fc.oneof(
    { weight: 9, arbitrary: createConformingArbitrary(schema) },
    { weight: 1, arbitrary: mistypedArbitrary },
  );
}

function isBoundedPattern(pattern = '') {
  return /^\^.*\$$/.test(pattern) && !/[*+]|,\}/.test(pattern);
}

/** Lists the paths of the strings and arrays of a JSON Schema that have no upper limit. */
export function listUnlimitedPaths(schema, path) {
  const isUnlimitedString =
    schema.type === 'string' &&
    !['maxLength', 'enum', 'const'].some((key) => key in schema) &&
    !isBoundedPattern(schema.pattern);
  if (isUnlimitedString || (schema.type === 'array' && !('maxItems' in schema))) return [path];
  const children = {
    ...schema.properties,
    ...schema.anyOf,
    ...schema.oneOf,
    ...(schema.items && { items: schema.items }),
  };
  return Object.entries(children).flatMap(([key, child]) => listUnlimitedPaths(child, `${path}.${key}`));
}

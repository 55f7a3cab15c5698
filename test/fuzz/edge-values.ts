import fc from 'fast-check';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const numbers = [0, -1, 0.5, 5e-324, 2 ** 15, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, -1e308];
const dates = ['0000-01-01', '0001-01-01', '1969-12-31', '9999-12-31'];
const instants = [
  '0000-01-01T00:00:00+23:59',
  '1970-01-01T00:00:00.001Z',
  '2027-01-15T17:00:00.123456789012Z',
  '9999-12-31T23:59:59.999-23:59',
];
const cursors = [
  '0',
  '-1',
  'NaN',
  '999999999999999',
  '9:-999999999999999',
  `999999999999999.${NIL_UUID}`,
  `999999999999999:${NIL_UUID}`,
];
export const texts = [
  '',
  'a\0b',
  'a\ud800b',
  `'"\\%_ & !(a:*) | $1 {x} <b>\r\n=1;`,
  '\u202e\u0301ßİﷺ😀\uffff',
  '\u200b',
];

const wrongTypes = [undefined, null, true, 1, 'text', [], [[]], {}, { length: 1 }];

/** The troublesome values for a field called `name` whose JSON Schema is `schema`. */
export function listEdgeValues(name, schema) {
  if (name === 'cursor') return cursors;
  if (schema.enum) return schema.enum;
  if (schema.format === 'date') return dates;
  if (schema.format === 'date-time') return instants;
  if (schema.format === 'uuid') return [NIL_UUID, ...texts];
  if (schema.type === 'string') return [...texts, 'ﷺ'.repeat(schema.maxLength ?? 1000)];
  if (schema.type === 'boolean') return [true, false];
  return [...new Set([schema.minimum ?? 0, schema.maximum ?? 0, ...numbers])];
}

export const anyValue = fc.oneof(
  fc.constantFrom(...wrongTypes, ...texts, ...numbers, ...dates, ...instants),
  fc.string({ unit: 'binary' }),
  fc.double(),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.jsonValue({ maxDepth: 2 }),
);

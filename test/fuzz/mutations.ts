import fc from 'fast-check';
import { z } from 'zod';
import { anyValue, listEdgeValues } from './edge-values.ts';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RANDOM_RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 4);

/** Lists `{path, value}` for every edge value of every field under the JSON Schema `schema`. */
function listMutations(schema, path = []) {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return variants.flatMap((variant) => listMutations(variant, path));
  if (schema.type === 'null') return [{ path, value: null }];
  if (schema.type === 'array') return listMutations(schema.items, [...path, 0]);
  if (schema.type === 'object') {
    return Object.entries(schema.properties ?? {}).flatMap(([name, field]) => [
      { path: [...path, name], value: [] },
      ...listMutations(field, [...path, name]),
    ]);
  }
  return listEdgeValues(path.at(-1), schema).map((value) => ({ path, value }));
}

/** Returns a copy of `input` with `value` at `path`. */
export function applyMutation(input, { path: [key, ...remainingPath], value }) {
  if (key === undefined) return value;
  const child = applyMutation(input?.[key], { path: remainingPath, value });
  return typeof key === 'number' ? [child] : { ...input, [key]: child };
}

/**
 * Runs `checkMutation` on every edge value that `schema` accepts in `validInput`, because those
 * reach the handler, and then on a seeded sample of arbitrary values.
 */
export async function checkMutations(schema, validInput, checkMutation) {
  const mutations = listMutations(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));
  const examples = mutations
    .filter((mutation) => schema.safeParse(applyMutation(validInput, mutation)).success)
    .map((mutation) => [mutation]);
  const anyMutation = fc.oneof(
    fc.constantFrom(...mutations),
    fc.record({ path: fc.constantFrom(...mutations.map(({ path }) => path)), value: anyValue }),
  );
  await fc.assert(fc.asyncProperty(anyMutation, checkMutation), {
    seed: SEED,
    examples,
    numRuns: examples.length + RANDOM_RUN_COUNT,
    // A request changes the server's state, so a shrunk input would not replay it.
    endOnFailure: true,
  });
}

// Proves from its source maps that an export of the production app holds no stand-in.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const NOT_FOR_PRODUCTION = /(^|\/)(dev|dev-app|test|bench)\//;
const THIRD_PARTY = /node_modules\/(?!@resort-taxi\/)/;

for (const platform of ['ios', 'android', 'web']) {
  const directory = join(process.argv[2], '_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((file) => !file.endsWith('.map'))
    .flatMap((bundle) => JSON.parse(readFileSync(join(directory, `${bundle}.map`), 'utf8')).sources)
    .filter((source) => !THIRD_PARTY.test(source));

  assert(
    sources.some((source) => source.endsWith('/src/root.tsx')),
    `The ${platform} source maps do not list the app's own files, so they prove nothing`,
  );
  assert.deepEqual(
    sources.filter((source) => NOT_FOR_PRODUCTION.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} source files, none from dev/, test/ or bench/`);
}

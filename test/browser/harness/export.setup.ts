import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { test as setup } from '@playwright/test';
import { expoCli } from '@resort-taxi/dev/cli/bundler.ts';

const EXPORT_ARGUMENTS = ['export', '--platform', 'web', '--no-minify', '--max-workers', '2'];

setup('the dev app exports for the web', async () => {
  await promisify(execFile)(process.execPath, [expoCli.script, ...EXPORT_ARGUMENTS], {
    cwd: expoCli.cwd,
    env: { ...process.env, ...expoCli.env, EXPO_PUBLIC_SERVER_PORT: undefined },
  });
});

import { execFileSync } from 'node:child_process';
import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(html|css|m?js|json|svg|ttf|ico|wav)$/;
const MAP_WORKER = 'maplibre-gl-worker.mjs';

async function compress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
}

export async function exportWebApp(app: string, folder: string): Promise<void> {
  const appModules = createRequire(join(app, 'package.json'));
  const expo = appModules.resolve('expo/bin/cli');
  execFileSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--source-maps', '--output-dir', folder],
    {
      cwd: app,
      stdio: 'inherit',
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  await cp(appModules.resolve(`maplibre-gl/dist/${MAP_WORKER}`), join(folder, 'map', MAP_WORKER));

  const files = await readdir(folder, { recursive: true });
  await Promise.all(
    files.filter((file) => COMPRESSIBLE.test(file)).map((file) => compress(join(folder, file))),
  );
}

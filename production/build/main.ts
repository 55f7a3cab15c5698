import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { bundleServer } from './server.ts';
import { exportWebApp } from './web.ts';

const project = join(import.meta.dirname, '../..');
const dist = join(project, 'dist');

await rm(dist, { recursive: true, force: true });
await bundleServer(project, join(dist, 'server'));
await exportWebApp(join(project, 'app'), join(dist, 'web'));
console.log('Built into dist/. Run it with: npm start');

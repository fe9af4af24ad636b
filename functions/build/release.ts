import { rm } from 'node:fs/promises';
import path from 'node:path';
import { bundleServer, PRODUCTION_ENTRY } from './bundle';

const folder = path.resolve(import.meta.dirname, '../dist');
await rm(folder, { recursive: true, force: true });
await bundleServer({ entry: PRODUCTION_ENTRY, folder });
console.log(`The server is ready to deploy from ${folder}`);

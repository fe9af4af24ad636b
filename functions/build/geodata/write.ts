import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { DATA_FOLDER, GAZETTEER_FILE, waterFile } from '../../src/places/dataFiles';
import { buildGazetteer } from './buildGazetteer';
import { buildWater } from './buildWater';

const write = (file: string, data: unknown) =>
  writeFileSync(path.join(DATA_FOLDER, file), gzipSync(JSON.stringify(data)));

if (process.argv[2] === 'gazetteer') write(GAZETTEER_FILE, buildGazetteer());
else buildWater().forEach((tiles, column) => write(waterFile(column), tiles));

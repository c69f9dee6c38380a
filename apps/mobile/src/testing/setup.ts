/// <reference types="node" />
import { afterAll, beforeEach, jest } from '@jest/globals';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { phone, resetPhone } from './phone';

const partsFolder = path.join(__dirname, 'parts');

for (const file of readdirSync(partsFolder)) {
  if (!file.includes('.test.')) jest.requireActual(path.join(partsFolder, file));
}

beforeEach(resetPhone);
afterAll(() => phone.killApp());

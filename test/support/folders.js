import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const makeTempFolder = () =>
  mkdtempSync(path.join(os.tmpdir(), 'liquor-search-'));

export const removeFolder = (folder) =>
  rmSync(folder, { force: true, maxRetries: 3, recursive: true });

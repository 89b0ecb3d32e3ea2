// For NODE_OPTIONS=--import: makes the server's disk look down to its reserve.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

fs.statfsSync = () => ({ bavail: 400, blocks: 20_000, bsize: 1e6 });
syncBuiltinESMExports();

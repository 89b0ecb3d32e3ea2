import { mergeConfig } from 'vite';
import app from '../web/vite.config.mjs';

// The app's build empties dist/, so this one runs after it.
export default mergeConfig(app, {
  base: '/desk/',
  build: { outDir: '../dist/desk' },
  root: import.meta.dirname,
});

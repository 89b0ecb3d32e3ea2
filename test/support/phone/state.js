import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The phone outlives the app, and so `jest.resetModules()`. */
export const state = (globalThis.phoneState ??= {});

export const documentsFolder = () => path.join(state.home, state.documents);
export const cacheFolder = () => path.join(state.home, 'cache');

export function removeFolders() {
  if (state.home) rmSync(state.home, { force: true, recursive: true });
}

export function resetState() {
  removeFolders();
  Object.assign(state, {
    announcements: [],
    appState: 'active',
    camera: 'allowed',
    canOpenLinks: true,
    dateTime: null,
    documents: 'documents',
    home: mkdtempSync(path.join(tmpdir(), 'phone-')),
    isOnline: true,
    isStorageFull: false,
    language: 'en',
    location: 'allowed',
    locationRequests: 0,
    openedLinks: [],
    photos: [],
    position: { lat: 30.2672, lon: -97.7431 },
    reportsOnline: true,
    requests: [],
    sharedTexts: [],
    storage: new Map(),
  });
  mkdirSync(documentsFolder());
  mkdirSync(cacheFolder());
}

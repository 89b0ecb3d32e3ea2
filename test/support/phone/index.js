import { readdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { emit } from './events.js';
import { dropConnections } from './networking.js';
import { networkState } from './sensors.js';
import { cacheFolder, documentsFolder, resetState, state } from './state.js';

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));

/** What a test does to the phone, and what it can read off it. */
export const phone = {
  /** A new phone: online, in Austin, with nothing stored. */
  reset() {
    dropConnections();
    resetState();
    emit('netInfo.networkStatusDidChange', networkState());
  },

  setPosition(position) {
    Object.assign(state, { location: 'allowed', position });
  },
  denyLocation: () => void (state.location = 'denied'),
  stallLocation: () => void (state.location = 'slow'),
  turnLocationOff: () => void (state.location = 'unavailable'),

  /** With `reported`, NetInfo says something other than what is so. */
  setOnline(isOnline, { reported = isOnline } = {}) {
    const isNews = reported !== state.reportsOnline;
    Object.assign(state, { isOnline, reportsOnline: reported });
    if (!isOnline) dropConnections();
    if (isNews) emit('netInfo.networkStatusDidChange', networkState());
  },
  setForeground(isActive) {
    state.appState = isActive ? 'active' : 'background';
    emit('appStateDidChange', { app_state: state.appState });
  },

  /** The files' bytes that the camera or library returns next; else it is canceled. */
  offerPhotos: (...photos) => void (state.photos = photos),
  denyCamera: () => void (state.camera = 'denied'),
  /** The camera leaves its file and never answers, as when the app is killed behind it. */
  loseCameraResult: () => void (state.camera = 'kills'),
  removeCamera: () => void (state.camera = 'missing'),
  /** What Android's date and time dialogs return; else they are dismissed. */
  offerDateTime: (date) => void (state.dateTime = date),
  removeMapsApp: () => void (state.canOpenLinks = false),

  setStorageFull: (isFull) => void (state.isStorageFull = isFull),
  clearStorage: () => state.storage.clear(),
  emptyCacheFolder: () =>
    filesIn(cacheFolder()).forEach((file) => rmSync(file)),
  /** As iOS does when the app is updated. */
  moveDocumentsFolder() {
    const before = documentsFolder();
    state.documents += '-moved';
    renameSync(before, documentsFolder());
  },

  announcements: () => [...state.announcements],
  cacheFiles: () => filesIn(cacheFolder()),
  documentFiles: () => filesIn(documentsFolder()),
  locationRequests: () => state.locationRequests,
  openedLinks: () => [...state.openedLinks],
  /** `{method, url, headers, body, withCredentials}`, as the native side got them. */
  requests: () => [...state.requests],
  sharedTexts: () => [...state.sharedTexts],
  /** AsyncStorage's text by key. */
  storage: () => Object.fromEntries(state.storage),
};

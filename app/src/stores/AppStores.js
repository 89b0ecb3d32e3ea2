import { configure } from 'mobx';
import accountApi from '../api/accountApi.js';
import directoryApi from '../api/directoryApi.js';
import publicApi from '../api/publicApi.js';
import signedInRequester from '../api/signedInRequester.js';
import signInApi from '../api/signInApi.js';
import { currentPosition } from '../device/location.js';
import * as photos from '../device/photos.js';
import SessionStore from './account/SessionStore.js';
import ComplaintStore from './complaints/ComplaintStore.js';
import StorageStore from './StorageStore.js';
import startSync from './startSync.js';
import DirectoryStore from './search/DirectoryStore.js';
import ServerStore from './ServerStore.js';
import ToastStore from './ToastStore.js';

configure({ enforceActions: 'observed' });

/** Builds the stores on the real device and server. `waits` are the Outbox's. */
export default class AppStores {
  constructor(apiUrl, { waits } = {}) {
    const api = publicApi(apiUrl);
    const lookups = directoryApi(apiUrl);
    const storage = new StorageStore();
    this.apiUrl = apiUrl;
    this.storage = storage;
    this.directory = new DirectoryStore({
      api: lookups,
      currentPosition,
      storage,
    });
    this.server = new ServerStore({ api, storage });
    this.session = new SessionStore({
      directoryApi: lookups,
      makeAccountApi: (auth) => accountApi(signedInRequester(apiUrl, auth)),
      server: this.server,
      signInApi: signInApi(apiUrl),
      storage,
    });
    this.complaints = new ComplaintStore({
      api,
      device: { currentPosition, photos },
      directory: this.directory,
      isOffline: () => this.server.seemsOffline,
      isTrial: () => this.server.facts?.trial,
      storage,
      tell: (message) => this.toast.show(message),
      waits,
    });
    this.toast = new ToastStore();
  }

  async restore() {
    const { complaints, server, session } = this;
    await Promise.all(
      [complaints, server, session].map((store) => store.restore()),
    );
    this.directory.restore();
    return this;
  }

  /** Returns its stop. */
  start() {
    return startSync(this);
  }
}

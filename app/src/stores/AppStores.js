import { configure } from 'mobx';
import accountApi from '../api/accountApi.js';
import directoryApi from '../api/directoryApi.js';
import publicApi from '../api/publicApi.js';
import signedInRequester from '../api/signedInRequester.js';
import signInApi from '../api/signInApi.js';
import { currentPosition } from '../device/location.js';
import * as photos from '../device/photos.js';
import SessionStore from './account/SessionStore.js';
import ComplaintBook from './complaints/ComplaintBook.js';
import ComplaintQueue from './complaints/ComplaintQueue.js';
import Complaints from './complaints/Complaints.js';
import StorageStore, { bestEffort } from './StorageStore.js';
import startSync from './startSync.js';
import MyReportsStore from './MyReportsStore.js';
import Directory from './search/Directory.js';
import ServerStore from './ServerStore.js';
import ToastStore from './ToastStore.js';

configure({ enforceActions: 'observed' });

/** Builds the stores on the real device and server. `waits` are ComplaintQueue's. */
export default class AppStores {
  constructor(apiUrl, { waits } = {}) {
    const api = publicApi(apiUrl);
    const lookups = directoryApi(apiUrl);
    const storage = new StorageStore();
    const tell = (message) => this.toast.show(message);
    const book = new ComplaintBook({ photos, storage });
    const queue = new ComplaintQueue({
      api,
      book,
      isOffline: () => this.server.seemsOffline,
      photos,
      storage,
      tell,
      waits,
    });
    this.apiUrl = apiUrl;
    this.storage = storage;
    this.complaints = new Complaints({
      book,
      device: { currentPosition, photos },
      forgetLookups: () => bestEffort(this.directory.clearCache()),
      queue,
      storage,
      tell,
    });
    this.directory = new Directory({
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
    this.myReports = new MyReportsStore({
      ...this,
      api,
      book,
      photos,
      queue,
    });
    this.toast = new ToastStore();
  }

  async restore() {
    const { complaints, server, session } = this;
    await Promise.all(
      [complaints, complaints.queue.spacing, server, session].map((store) =>
        store.restore(),
      ),
    );
    this.directory.restore();
    return this;
  }

  /** Returns its stop. */
  start() {
    return startSync(this);
  }
}

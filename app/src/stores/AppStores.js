import { configure, reaction } from 'mobx';
import accountApi from '../api/accountApi.js';
import directoryApi from '../api/directoryApi.js';
import publicApi from '../api/publicApi.js';
import signedInRequester from '../api/signedInRequester.js';
import signInApi from '../api/signInApi.js';
import { watchConnection, watchForeground } from '../device/connection.js';
import { currentPosition } from '../device/location.js';
import * as photos from '../device/photos.js';
import deviceStorage from '../device/storage.js';
import SessionStore from './account/SessionStore.js';
import Complaints from './complaints/Complaints.js';
import inOrder from './inOrder.js';
import LanguageStore from './LanguageStore.js';
import MyReportsStore from './MyReportsStore.js';
import Directory from './search/Directory.js';
import ServerStore from './ServerStore.js';
import ToastStore from './ToastStore.js';

configure({ enforceActions: 'observed' });

const RETRY_EVERY_MS = 10_000;

/** Builds the stores on the real device and server, and keeps them in touch with both. */
export default class AppStores {
  #apiUrl;

  constructor(apiUrl) {
    const api = publicApi(apiUrl);
    const storage = inOrder(deviceStorage);
    this.#apiUrl = apiUrl;
    this.complaints = new Complaints({
      api,
      device: { currentPosition, photos },
      storage,
    });
    this.directory = new Directory({
      api: directoryApi(apiUrl),
      currentPosition,
      storage,
    });
    this.language = new LanguageStore({ storage });
    this.server = new ServerStore({ api, storage });
    this.session = new SessionStore({
      makeAccountApi: (auth) => accountApi(signedInRequester(apiUrl, auth)),
      server: this.server,
      signInApi: signInApi(apiUrl),
      storage,
    });
    this.myReports = new MyReportsStore(this);
    this.toast = new ToastStore();
  }

  async restore() {
    await Promise.all(
      [this.complaints, this.language, this.server, this.session].map((s) =>
        s.restore(),
      ),
    );
    this.directory.restore();
    return this;
  }

  /** Sends the queue now, on reconnect, on foreground and on a timer. Returns its stop. */
  start() {
    const { book, queue } = this.complaints;
    const catchUp = () => {
      queue.flush();
      this.server.check();
    };
    catchUp();

    // What the system says of the network is a hint; only a request's result counts.
    let wasOnline;
    const timer = setInterval(() => {
      queue.flush();
      if (this.server.unreachable && !this.server.checking) this.server.check();
    }, RETRY_EVERY_MS);
    const stops = [
      () => clearInterval(timer),
      watchForeground((isActive) => isActive && catchUp()),
      watchConnection(this.#apiUrl, (isOnline) => {
        if (isOnline && wasOnline === false) queue.restart();
        if (isOnline !== (wasOnline ?? true)) this.server.check();
        wasOnline = isOnline;
      }),
      reaction(
        () => book.queued.length > 0,
        () => this.session.accountStores?.breachReports.stopFollowing(),
      ),
      () => this.session.accountStores?.breachReports.stopFollowing(),
      queue.stop,
    ];
    return () => stops.forEach((stop) => stop());
  }
}

import { observableRef } from 'mobx';
import Loadable from './Loadable.js';
import makeStore from './makeStore.js';

/** Loads the app beyond Home and opens its stores, while Home already shows. */
export default class LaunchStore {
  /** The open screens, for a root that is mounted again. */
  navigationState = undefined;
  /** The `{ name, params }` of a screen to open as soon as it can be. */
  wanted = null;
  #loadable;

  constructor({ apiUrl, loadBeyondHome, wanted }) {
    this.wanted = wanted;
    this.#loadable = new Loadable(async () => {
      const { AppStores, ...views } = await loadBeyondHome();
      const stores = await new AppStores(apiUrl).restore().catch((cause) => {
        throw new Error('home.unreadable', { cause });
      });
      if (stores.complaints.interrupted) this.want({ name: 'Complaint' });
      return { ...views, stores };
    });
    makeStore(this, { navigationState: false, wanted: observableRef });
  }

  /** `{ AppToast, HomeNotices, onNavigate, routes, stores }`, once it is ready. */
  get app() {
    return this.#loadable.value;
  }

  get error() {
    return this.#loadable.error;
  }

  load() {
    return this.#loadable.load();
  }

  want(screen) {
    this.wanted = screen;
  }
}

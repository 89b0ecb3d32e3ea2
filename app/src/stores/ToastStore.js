import { makeAutoObservable, observableRef } from 'mobx';

/** Short feedback that needs no action. */
export default class ToastStore {
  message = null;

  constructor() {
    makeAutoObservable(this, { message: observableRef }, { autoBind: true });
  }

  show(text) {
    this.message = { text };
  }

  hide() {
    this.message = null;
  }
}

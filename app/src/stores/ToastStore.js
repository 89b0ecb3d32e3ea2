import { observableRef } from 'mobx';
import makeStore from './makeStore.js';

/** Short feedback that needs no action. */
export default class ToastStore {
  message = null;

  constructor() {
    makeStore(this, { message: observableRef });
  }

  show(text) {
    this.message = { text };
  }

  hide() {
    this.message = null;
  }
}

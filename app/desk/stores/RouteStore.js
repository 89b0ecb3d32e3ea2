import { observableRef } from 'mobx';
import { makeStore } from '../../src/shared.js';

export const hrefOf = (...parts) =>
  `#/${parts.map(encodeURIComponent).join('/')}`;

export const reportHref = ({ id, kind }) => hrefOf('queue', kind, id);

/** Where the desk is. The browser's history keeps it, so it holds only ids. */
export default class RouteStore {
  page;
  /** What follows the page's name. */
  parts;
  #pages;

  constructor(pages) {
    this.#pages = pages;
    this.read();
    makeStore(this, { parts: observableRef });
  }

  read() {
    const [, page, ...parts] = location.hash.split('/');
    this.page = this.#pages.includes(page) ? page : this.#pages[0];
    this.parts = parts.map((part) => new URLSearchParams(`=${part}`).get(''));
  }

  go(href) {
    history.pushState(null, '', href);
    this.read();
  }

  /** Moves with no step for Back to retrace. */
  replace(href) {
    history.replaceState(null, '', href);
    this.read();
  }
}

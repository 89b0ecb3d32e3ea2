import makeStore from '../makeStore.js';
import PagedList from '../PagedList.js';

/** A reviewer's read-only list of one kind of report. */
export default class ReviewList {
  /** "complaints" or "breach-reports". */
  kind = 'complaints';
  pages;
  status = undefined;

  constructor(api) {
    this.pages = new PagedList((page) =>
      api.reviewList(this.kind, { page, status: this.status }),
    );
    makeStore(this);
  }

  chooseKind(kind) {
    this.kind = kind;
    this.chooseStatus(undefined);
  }

  chooseStatus(status) {
    this.status = status;
    this.pages.clear();
    this.pages.load();
  }
}

import { findLinks, LINKED_HOLDER } from './queries.js';

// A link's `holderId` follows the license file, and `provedFor` is the id under
// which it was proved. While they differ, it holds for its own permit alone.
export const provesHolder = ({ holderId, provedFor }) => holderId === provedFor;

const byAge = (a, b) => a.linkedAt.localeCompare(b.linkedAt) || a.seq - b.seq;

/** Who has a say over which permits, and who came first, among some holders' accounts. */
export default class Standing {
  #earliest = new Map();

  static async load(db, holderId) {
    return new Standing(await findLinks(db, { ...LINKED_HOLDER, holderId }));
  }

  /** `links` are all the linked holders' links under the ids in question. */
  constructor(links) {
    this.links = links.toSorted(byAge);
    for (const link of this.links.toReversed()) {
      const { holderId, permitNumber, userId } = link;
      this.#earliest.set(`${userId} permit ${permitNumber}`, link);
      if (provesHolder(link)) {
        this.#earliest.set(`${userId} holder ${holderId}`, link);
      }
    }
  }

  /** The account's earliest link that proves it to act for the whole holder. */
  proofOf(userId, { holderId }) {
    return this.#earliest.get(`${userId} holder ${holderId}`);
  }

  /** The account's own link to the permit, or else that one. */
  sayOf(userId, { holderId, permitNumber }) {
    return (
      this.#earliest.get(`${userId} permit ${permitNumber}`) ??
      this.proofOf(userId, { holderId })
    );
  }

  #firstOf(userId, link) {
    return this.proofOf(userId, link) ?? this.sayOf(userId, link);
  }

  /** Whether the account was a holder before the one that has this link. */
  outranks(userId, link) {
    const first = this.#firstOf(userId, link);
    return Boolean(first) && byAge(first, this.#firstOf(link.userId, link)) < 0;
  }

  /** A link of each other account that has a say over this link's permit. */
  othersOver(link) {
    const userIds = new Set(this.links.map(({ userId }) => userId));
    userIds.delete(link.userId);
    return [...userIds].flatMap((userId) => this.sayOf(userId, link) ?? []);
  }
}

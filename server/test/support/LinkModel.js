// The rules of permit links, for one holder whose domain everyone shares. People
// and permits are numbers. A `holder` is a row of the file, `{ id, name }`. An act
// that is not allowed gives false.

const isHolder = ({ role, state }) => role === 'holder' && state === 'linked';
const isSold = (then, now) => then.id !== now.id && then.name !== now.name;

export default class LinkModel {
  clock = 0;
  distrusted = new Set();
  domainIsUnused = true;
  employed = new Set();
  links = [];
  reports = [];

  constructor(file) {
    this.file = file;
    this.domainsId = file[0].id;
  }

  idsOf = (link) => [link.holder.id, this.file[link.permit].id];
  held = (who) => this.links.filter((l) => l.who === who && isHolder(l));
  holders = (permit) =>
    this.links
      .filter((l) => l.permit === permit && isHolder(l))
      .sort((a, b) => a.since - b.since);
  linked = (who, permit) =>
    this.links.find(
      (l) => l.who === who && l.permit === permit && l.state === 'linked',
    );
  manages = (own, l) =>
    own.permit === l.permit || this.idsOf(l).includes(own.holder.id);
  related = (a, b) => this.idsOf(a).some((id) => this.idsOf(b).includes(id));
  theirs = (link) =>
    this.links.filter((l) => l.who === link.who && this.related(l, link));
  manager = (who, link) =>
    who !== link.who &&
    this.held(who)
      .sort((a, b) => a.since - b.since)
      .find((own) => this.manages(own, link));
  end = (ended) => (this.links = this.links.filter((l) => !ended.includes(l)));
  note = (set, link) =>
    this.idsOf(link).forEach((id) => set.add(`${id} ${link.who}`));
  provedAs = (who, id) =>
    !this.distrusted.has(`${id} ${who}`) &&
    this.held(who).find((l) => l.holder.id === id);

  linkHolder(who, permit, { holder, proof }) {
    const first = this.held(who).find((l) => l.holder.id === holder.id);
    const since = first?.since ?? (this.clock += 1);
    this.end(this.links.filter((l) => l.who === who && l.permit === permit));
    this.links.push({
      holder,
      permit,
      proof,
      role: 'holder',
      since,
      state: 'linked',
      who,
    });
  }

  claim(who, permit) {
    const holder = this.file[permit];
    const earlier = this.links.find(
      (l) => l.who === who && l.permit === permit && l.role === 'holder',
    );
    if (earlier?.state === 'linked') return;
    const proved = this.provedAs(who, holder.id);
    const byDomain =
      this.domainIsUnused &&
      holder.id === this.domainsId &&
      ![this.distrusted, this.employed].some((set) =>
        set.has(`${holder.id} ${who}`),
      ) &&
      !this.links.some((l) => isHolder(l) && this.idsOf(l).includes(holder.id));
    if (proved || byDomain)
      this.linkHolder(who, permit, proved || { holder, proof: 'domain' });
    else if (!earlier)
      this.links.push({
        holder,
        permit,
        role: 'holder',
        state: 'pending',
        who,
      });
    if (byDomain) this.domainIsUnused = false;
  }

  reviewerApproves = (claim) => this.accept(claim, claim.holder, 'reviewer');

  approve(claim, who) {
    const own = this.manager(who, claim);
    return own ? this.accept(claim, own.holder, 'holder') : false;
  }

  accept({ permit, who }, holder, proof) {
    this.linkHolder(who, permit, { holder, proof });
    const { id } = this.file[permit];
    for (const l of this.links.filter(
      (one) => one.who === who && one.state === 'pending',
    )) {
      if (this.file[l.permit].id === id && this.provedAs(who, id))
        this.claim(who, l.permit);
    }
  }

  join(who, permit) {
    if (this.linked(who, permit)) return;
    const [{ holder }] = this.holders(permit);
    const since = (this.clock += 1);
    this.links.push({
      holder,
      permit,
      role: 'employee',
      since,
      state: 'linked',
      who,
    });
    this.note(this.employed, this.links.at(-1));
  }

  withdraw = (link) => this.end([link]);

  refuse(claim) {
    this.note(this.distrusted, claim);
    this.end(this.theirs(claim).filter(({ state }) => state === 'pending'));
  }

  remove(link, who) {
    const own = this.manager(who, link);
    const ended = this.theirs(link).filter((l) => this.manager(who, l));
    if (!own || ended.some((l) => isHolder(l) && l.since < own.since))
      return false;
    this.note(this.distrusted, link);
    return this.end(ended);
  }

  revoke(link) {
    const held = this.theirs(link).filter(isHolder);
    const isProved = (who) =>
      this.held(who).some(
        (l) =>
          l.proof === 'reviewer' && held.some((own) => this.manages(own, l)),
      );
    const isLater = (l) =>
      held.some((own) => this.manages(own, l) && own.since < l.since);
    this.note(this.distrusted, link);
    this.end([
      ...this.theirs(link),
      ...this.links.filter((l) => isLater(l) && !isProved(l.who)),
    ]);
  }

  regenerate(who, permit) {
    if (this.linked(who, permit)?.role !== 'holder') return false;
    return this.end(
      this.links.filter((l) => l.permit === permit && l.role === 'employee'),
    );
  }

  changeFile(permit, change) {
    const [before, now] = [
      this.file[permit],
      { ...this.file[permit], ...change },
    ];
    this.file[permit] = now;
    for (const r of this.reports.filter((one) => one.permit === permit)) {
      const isBack = r.holder.id === now.id && r.holder.name === now.name;
      r.isSold = isSold(r.holder, now) || (r.isSold && !isBack);
    }
    this.end(
      this.links.filter((l) => l.permit === permit && isSold(l.holder, now)),
    );
    for (const set of [this.distrusted, this.employed]) {
      for (const [id, who] of [...set].map((entry) => entry.split(' '))) {
        if (id === before.id) set.add(`${now.id} ${who}`);
      }
    }
  }

  fileReport(who, permit, id) {
    const link = this.linked(who, permit);
    return Boolean(link && this.reports.push({ ...link, id }));
  }

  readableBy = (who) =>
    this.reports
      .filter(
        (r) =>
          r.who === who ||
          (this.linked(who, r.permit)?.role === 'holder' && !r.isSold),
      )
      .map(({ id }) => id);
}

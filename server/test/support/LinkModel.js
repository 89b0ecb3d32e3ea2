// Who may file and read what, at one holder whose domain everyone shares. People
// and permits are numbers, and a `role` is holder, employee or claim. An act that
// is not allowed gives false.

const matching = (which) => (link) =>
  Object.entries(which).every(([name, value]) => link[name] === value);

export default class LinkModel {
  clock = 0;
  distrusted = new Set();
  domainIsUnused = true;
  employed = new Set();
  links = [];
  reports = [];

  find = (which) => this.links.find(matching(which));
  end = (isEnded) => (this.links = this.links.filter((l) => !isEnded(l)));
  held = (who) => this.find({ role: 'holder', who });
  roleAt = (who, permit) =>
    ['holder', 'employee'].find((role) => this.find({ permit, role, who }));

  linkHolder({ permit, who }, proof) {
    const since = this.held(who)?.since ?? (this.clock += 1);
    this.end(matching({ permit, who }));
    this.links.push({ permit, proof, role: 'holder', since, who });
  }

  claim(who, permit) {
    const claim = { permit, role: 'claim', who };
    const isTrusted = !this.distrusted.has(who);
    const isFirst = this.domainIsUnused && !this.find({ role: 'holder' });
    if (this.roleAt(who, permit) === 'holder') return;
    if (isTrusted && this.held(who)) {
      this.linkHolder(claim, this.held(who).proof);
    } else if (isTrusted && isFirst && !this.employed.has(who)) {
      this.linkHolder(claim, 'domain');
      this.domainIsUnused = false;
    } else if (!this.find(claim)) this.links.push(claim);
  }

  join(who, permit) {
    if (this.roleAt(who, permit)) return;
    this.employed.add(who);
    this.links.push({ permit, role: 'employee', since: ++this.clock, who });
  }

  reviewerApproves(claim, by, proof = 'reviewer') {
    this.linkHolder(claim, proof);
    const other = this.find({ role: 'claim', who: claim.who });
    if (other) this.claim(other.who, other.permit);
  }

  approve(claim, by) {
    if (by === claim.who || !this.held(by)) return false;
    this.reviewerApproves(claim, by, 'holder');
  }

  refuse({ who }) {
    this.distrusted.add(who);
    this.end(matching({ role: 'claim', who }));
  }

  remove({ who }, by) {
    const own = this.held(by);
    if (!own || this.held(who)?.since < own.since) return false;
    this.distrusted.add(who);
    this.end(matching({ who }));
  }

  revoke({ who }) {
    const since = this.held(who)?.since ?? Infinity;
    const isProved = (l) => this.find({ proof: 'reviewer', who: l.who });
    this.distrusted.add(who);
    this.end((l) => l.who === who || (l.since > since && !isProved(l)));
  }

  regenerate(by, permit) {
    if (this.roleAt(by, permit) !== 'holder') return false;
    this.end(matching({ permit, role: 'employee' }));
  }

  withdraw = (link) => this.end(matching(link));

  deleteAccount(who) {
    this.end(matching({ who }));
    for (const report of this.reports.filter(matching({ who }))) {
      report.who = null;
    }
  }

  sell() {
    Object.assign(this, { domainIsUnused: false, links: [] });
    for (const report of this.reports) report.isSellers = true;
  }

  readableBy = (who) =>
    this.reports.filter(
      (report) =>
        report.who === who ||
        (!report.isSellers && this.roleAt(who, report.permit) === 'holder'),
    );
}

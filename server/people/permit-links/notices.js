// The wording of each e-mail about links, as `notify` takes it.

// Someone else's address stays in plain letters, so that none can pose as another.
const accountBlock = (t, { displayName, email }) => ({
  title: t('linkMail.account'),
  facts: [
    [t('common.email'), email],
    [t('linkMail.typedName'), displayName || t('linkMail.noName')],
  ],
});

export const holderLinked = (newcomer) => (t, link, sender) => ({
  heading: t('linkMail.holderLinked.heading'),
  blocks: [
    { paragraph: t('linkMail.holderLinked.text') },
    accountBlock(t, newcomer),
    { paragraph: t('linkMail.holderLinked.ifNot', sender) },
  ],
});

export const holderAsked = (claim) => (t) => ({
  heading: t('linkMail.holderAsked.heading'),
  blocks: [
    { paragraph: t('linkMail.holderAsked.text') },
    accountBlock(t, claim),
  ],
});

export const claimApproved = (t) => ({
  heading: t('linkMail.approved.heading'),
  blocks: [{ paragraph: t('linkMail.approved.text') }],
});

export const linkEnded = (t, { reason, state }, sender) => ({
  heading: t(state === 'pending' ? 'linkMail.refused' : 'linkMail.unlinked'),
  blocks: [
    { paragraph: t(`links.revokedFor.${reason}`) },
    { paragraph: t('linkMail.otherChannel', sender) },
    { paragraph: t('terms.breachDeadline') },
  ],
});

export const codeGuessedAt = (longCode) => (t) => ({
  heading: t('linkMail.guessing.heading'),
  blocks: [
    { paragraph: t('linkMail.guessing.text') },
    {
      code: longCode.match(/.{4}/g).join('-'),
      label: t('linkMail.guessing.longCode'),
    },
    { paragraph: t('linkMail.guessing.keep') },
  ],
});

// An alias's target is a permit or a holder, and so outlasts a business's renaming.

export const permitTarget = (number) => `permit ${number}`;
export const holderTarget = (id) => `holder ${id}`;

export const targetsOf = ({ permitHolderId, permits }) => [
  ...permits.map(({ number }) => permitTarget(number)),
  holderTarget(permitHolderId),
];

/** A business's aliases, out of a map from target to `{ name }`s. */
export function aliasesAmong(byTarget, business) {
  if (byTarget.size === 0) return [];
  const names = targetsOf(business)
    .flatMap((target) => byTarget.get(target) ?? [])
    .map(({ name }) => name);
  return [...new Set(names)].sort();
}

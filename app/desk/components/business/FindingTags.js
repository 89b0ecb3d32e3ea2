import { Tag } from '../../../src/shared.js';

/** What a report shows when it is laid beside its business's others. */
export default function FindingTags({ report }) {
  const { duplicateOf, late, likelyDuplicate, unreportedFight } = report;
  return (
    <>
      {late && <Tag icon="schedule" text="Filed late" tone="warning" />}
      {unreportedFight && (
        <Tag text="Fight not reported by the holder" tone="warning" />
      )}
      {likelyDuplicate && !duplicateOf && (
        <Tag icon="content-copy" text="Likely duplicate" tone="info" />
      )}
    </>
  );
}

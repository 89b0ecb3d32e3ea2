import { joined } from '../../formats.js';

const blockText = ({ facts, quotation, title }) =>
  [
    title.toUpperCase(),
    ...(facts?.map(([label, value]) => `${label}: ${value}`) ?? [quotation]),
  ].join('\n');

/** A document of rules/breachRecord.js's blocks, as text to share or to mail. */
export default function plainText({ blocks, heading, lines = [] }) {
  return joined([heading, lines.join('\n'), ...blocks.map(blockText)], '\n\n');
}

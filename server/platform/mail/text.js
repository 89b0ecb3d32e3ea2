function renderBlock(block) {
  if (block.code) return `${block.label}: ${block.code}`;
  if (!block.title) return block.warning ?? block.paragraph;
  const lines = block.facts
    ? block.facts.map(([label, value]) => `${label}: ${value}`)
    : block.quotation.split('\n').map((line) => `> ${line}`);
  return [block.title.toUpperCase(), ...lines].join('\n');
}

const renderPart = (from, { blocks, heading }) =>
  [`${from}\n${heading}`, ...blocks.map(renderBlock)].join('\n\n');

export const renderText = ({ from, parts }) =>
  `${parts.map((part) => renderPart(from, part)).join('\n\n----------\n\n')}\n`;

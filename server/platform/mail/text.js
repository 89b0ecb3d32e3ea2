function renderBlock(block) {
  if (block.code) return `${block.label}: ${block.code}`;
  if (!block.title) return block.warning ?? block.paragraph;
  const lines = block.facts
    ? block.facts.map(([label, value]) => `${label}: ${value}`)
    : block.quotation.split('\n').map((line) => `> ${line}`);
  return [block.title.toUpperCase(), ...lines].join('\n');
}

export const renderText = ({ blocks, from, heading }) =>
  `${[`${from}\n${heading}`, ...blocks.map(renderBlock)].join('\n\n')}\n`;

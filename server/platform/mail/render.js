import escape from 'escape-html';

// Mail readers drop style sheets, so every style is inline.
const STYLES = {
  body: 'margin:0;padding:12px;background:#eef1f2;color:#22292b;font:15px/1.4 Helvetica,Arial,sans-serif',
  code: 'font:bold 28px/1.3 Menlo,Consolas,monospace;letter-spacing:3px',
  codeBox: 'margin:0 0 16px;padding:8px 16px;background:#e8f3f5',
  content: 'padding:16px 20px 1px;overflow-wrap:anywhere;word-wrap:break-word',
  header:
    'padding:14px 20px;border-top:6px solid #1e717e;border-bottom:1px solid #d5dcde',
  heading: 'margin:2px 0 0;font-size:22px;line-height:1.25',
  label: 'color:#505c60;font-size:14px',
  labelCell:
    'width:36%;padding:5px 12px 4px 0;border-top:1px solid #d5dcde;text-align:left;vertical-align:top;font-weight:normal',
  page: 'max-width:640px;margin:0 auto;background:#ffffff',
  paragraph: 'margin:0 0 16px',
  quotation:
    'margin:0 0 16px;padding:4px 0 4px 14px;border-left:3px solid #1e717e',
  sender: 'color:#1e717e;font-weight:bold',
  table:
    'width:100%;margin:0 0 16px;border-collapse:collapse;table-layout:fixed',
  title: 'margin:0 0 6px;color:#1e717e;font-size:16px',
  valueCell: 'padding:4px 0;border-top:1px solid #d5dcde;vertical-align:top',
  warning:
    'margin:0 0 16px;padding:12px 16px;background:#fff3d6;border-left:4px solid #b97a00;font-weight:bold',
};

const renderFact = ([label, value]) =>
  `<tr><th scope="row" style="${STYLES.labelCell};${STYLES.label}">${escape(label)}</th>
<td style="${STYLES.valueCell}">${escape(value)}</td></tr>`;

const renderLink = ({ label, text, url }) =>
  `<li><a href="${escape(url)}">${escape(label)}</a> ${escape(text)}</li>`;

function blockAsHtml(block) {
  if (block.code) {
    return `<div style="${STYLES.codeBox}"><div style="${STYLES.label}">${escape(block.label)}</div>
<div style="${STYLES.code}">${escape(block.code)}</div></div>`;
  }
  if (!block.title) {
    const style = block.warning ? STYLES.warning : STYLES.paragraph;
    return `<p style="${style}">${escape(block.warning ?? block.paragraph)}</p>`;
  }
  const title = `<h2 style="${STYLES.title}">${escape(block.title)}</h2>`;
  if (block.links) {
    return `${title}\n<ul>\n${block.links.map(renderLink).join('\n')}\n</ul>`;
  }
  return block.facts
    ? `${title}\n<table style="${STYLES.table}">\n${block.facts.map(renderFact).join('\n')}\n</table>`
    : `${title}\n<blockquote style="${STYLES.quotation}">${escape(block.quotation).replaceAll('\n', '<br>\n')}</blockquote>`;
}

const partAsHtml = (from, { blocks, heading, language }) =>
  `<div lang="${language}">
<div style="${STYLES.header}"><div style="${STYLES.sender}">${escape(from)}</div>
<h1 style="${STYLES.heading}">${escape(heading)}</h1></div>
<div style="${STYLES.content}">
${blocks.map(blockAsHtml).join('\n')}
</div>
</div>`;

export const renderHtml = ({ from, parts, subject }) =>
  `<!doctype html>
<html lang="${parts[0].language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(subject)}</title>
</head>
<body style="${STYLES.body}">
<div role="main" style="${STYLES.page}">
${parts.map((part) => partAsHtml(from, part)).join('\n')}
</div>
</body>
</html>
`;

function blockAsText(block) {
  if (block.code) return `${block.label}: ${block.code}`;
  if (!block.title) return block.warning ?? block.paragraph;
  const lines =
    block.facts?.map(([label, value]) => `${label}: ${value}`) ??
    block.links?.map(({ label, text, url }) => `${label} ${text}\n  ${url}`) ??
    block.quotation.split('\n').map((line) => `> ${line}`);
  return [block.title.toUpperCase(), ...lines].join('\n');
}

const partAsText = (from, { blocks, heading }) =>
  [`${from}\n${heading}`, ...blocks.map(blockAsText)].join('\n\n');

export const renderText = ({ from, parts }) =>
  `${parts.map((part) => partAsText(from, part)).join('\n\n----------\n\n')}\n`;

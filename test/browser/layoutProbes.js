/* global document, getComputedStyle, innerWidth */

// These run in the page.

/** Doubles all text but the icons, as a phone's largest text setting does. */
export function setTextDoubled(isDoubled) {
  document.getElementById('doubled')?.remove();
  if (!isDoubled) return;
  const TEXT_ONLY = ':not([style*=MaterialIcons])';
  const classRules = [...document.styleSheets].flatMap((sheet) => [
    ...sheet.cssRules,
  ]);
  const rules = ['font-size', 'line-height'].flatMap((property) => {
    const doubled = (selector, size) =>
      `${selector}${TEXT_ONLY} { ${property}: ${size * 2}px !important }`;
    return [
      ...classRules
        .filter(({ selectorText }) => selectorText?.startsWith('.r-'))
        .filter(({ style }) => style.getPropertyValue(property).endsWith('px'))
        .map(({ selectorText, style }) =>
          doubled(selectorText, parseFloat(style.getPropertyValue(property))),
        ),
      ...Array.from({ length: 40 }, (_, size) =>
        doubled(`[style*="${property}: ${size}px"]`, size),
      ),
    ];
  });
  const sheet = document.createElement('style');
  sheet.id = 'doubled';
  sheet.textContent = rules.join('\n');
  document.head.append(sheet);
}

/** Text that is cut off or runs into other text, and controls too small for a thumb. */
export function layoutFaults() {
  const scope =
    document.querySelector('[role=dialog]') ?? document.getElementById('root');
  const shown = [...scope.querySelectorAll('*')].filter(
    (node) =>
      node.checkVisibility({ visibilityProperty: true }) &&
      !node.closest('[aria-hidden=true], svg'),
  );
  const scrollerOf = (node) =>
    node &&
    (/auto|scroll/.test(getComputedStyle(node).overflow)
      ? node
      : scrollerOf(node.parentElement));
  const isMarker = (node) => node.closest('[role=button]')?.style.left;
  const texts = shown
    .filter((node) =>
      [...node.childNodes].some((child) => child.nodeName === '#text'),
    )
    .filter((node) => node.tagName !== 'TEXTAREA' && !isMarker(node))
    .map((node) => ({
      box: node.getBoundingClientRect(),
      node,
      scroller: scrollerOf(node),
    }));

  const isCutOff = ({ box, node, scroller }) =>
    node.scrollWidth > node.clientWidth + 1 ||
    ((box.left < -1 || box.right > innerWidth + 1) &&
      !(scroller && getComputedStyle(scroller).overflowX === 'auto'));
  const collide = (a, b) =>
    a !== b &&
    a.scroller === b.scroller &&
    Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left) > 1 &&
    Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top) > 1;
  const isSmall = (node) => {
    const { height, width } = node.getBoundingClientRect();
    return (
      node.matches('[role=button], [role=radio], input:not([role=switch])') &&
      Math.min(height, width) < 43.5
    );
  };

  return [
    ...texts.filter(isCutOff).map(({ node }) => `cut off: ${node.textContent}`),
    ...texts
      .filter((a) => texts.some((b) => collide(a, b)))
      .map(({ node }) => `overlaps: ${node.textContent}`),
    ...shown.filter(isSmall).map((node) => `too small: ${node.ariaLabel}`),
  ];
}

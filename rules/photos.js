export const MAX_MEGAPIXELS = 100;

/**
 * The size at which a picture has at most `maxPixels`. Its area is bounded, not
 * its sides, so that the text of a long screenshot stays legible.
 */
export function sizeWithin({ height, width }, maxPixels) {
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  return { height: scaled(height), width: scaled(width) };
}

/** The side of a square that holds it at that size, whichever way it is turned. */
export const longestSideWithin = (size, maxPixels) =>
  Math.max(...Object.values(sizeWithin(size, maxPixels)));

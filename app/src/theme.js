import { adaptiveColor } from './device/appearance.js';
import palette from './palette.json';

/**
 * palette.json gives each color as [light, dark], and the system chooses, so these
 * are not strings to compute with. After a change there, run `npm run colors -w app`.
 */
export const PALETTE = {
  ...Object.fromEntries(
    Object.entries(palette).map(([name, pair]) => [
      name,
      adaptiveColor(name, pair),
    ]),
  ),
  clear: 'transparent',
};

export const TEXT = {
  body: { color: PALETTE.ink, fontSize: 16, lineHeight: 22 },
  caption: { color: PALETTE.inkMuted, fontSize: 14, lineHeight: 20 },
  code: {
    color: PALETTE.ink,
    fontSize: 28,
    fontWeight: '700',
    letterSpacing: 2,
    lineHeight: 36,
  },
  label: {
    color: PALETTE.ink,
    fontSize: 16,
    fontWeight: '600',
    lineHeight: 22,
  },
  note: { color: PALETTE.ink, fontSize: 14, lineHeight: 20 },
  subtitle: {
    color: PALETTE.ink,
    fontSize: 18,
    fontWeight: '700',
    lineHeight: 24,
  },
  title: {
    color: PALETTE.ink,
    fontSize: 20,
    fontWeight: '700',
    lineHeight: 26,
  },
};

export const SIZE = {
  column: 680,
  gap: 12,
  gutter: 16,
  header: 60,
  radius: 10,
  touch: 48,
};

export const CARD = { borderRadius: 14, overflow: 'hidden' };

export const RAISED = { boxShadow: '0 1px 6px rgba(0, 0, 0, 0.16)' };

export const RULED = {
  borderBottomColor: PALETTE.divider,
  borderBottomWidth: 1,
};

/** Keeps lines readable on a tablet. */
export const COLUMN = {
  alignSelf: 'center',
  maxWidth: SIZE.column,
  width: '100%',
};

export const TONES = {
  bad: { icon: 'error', ink: PALETTE.red, tint: PALETTE.redTint },
  good: { icon: 'check-circle', ink: PALETTE.green, tint: PALETTE.greenTint },
  info: { icon: 'info', ink: PALETTE.tealDark, tint: PALETTE.tealTint },
  plain: {
    icon: 'remove-circle-outline',
    ink: PALETTE.inkMuted,
    tint: PALETTE.backdrop,
  },
  urgent: { icon: 'priority-high', ink: PALETTE.red, tint: PALETTE.redTint },
  warning: { icon: 'warning', ink: PALETTE.amberInk, tint: PALETTE.amberTint },
};

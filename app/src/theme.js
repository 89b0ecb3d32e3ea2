// Every text color has at least 4.5:1 against the surfaces it is used on.
export const PALETTE = {
  amber: '#efb534',
  amberInk: '#6b4a00',
  amberTint: '#fdf3d9',
  backdrop: '#eeeeee',
  clear: 'transparent',
  divider: '#dcdfe2',
  green: '#1b6b3a',
  greenTint: '#e1f3e7',
  ink: '#2f3438',
  inkMuted: '#5b636a',
  outline: '#7d868d',
  red: '#b3261e',
  redTint: '#fdeae8',
  scrim: 'rgba(0, 0, 0, 0.5)',
  surface: '#ffffff',
  teal: '#1e717e',
  tealDark: '#155661',
  tealTint: '#e3f2f5',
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
  radius: 4,
  touch: 48,
};

export const RAISED = { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.24)' };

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

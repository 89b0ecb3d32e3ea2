/** The build declares each variable, for a light and for a dark system. */
export const adaptiveColor = (name) => `var(--${name})`;

export const REPAINTS_BY_ITSELF = true;

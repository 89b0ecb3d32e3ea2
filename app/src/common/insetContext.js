import { createContext, useContext } from 'react';
import { CARD } from '../theme.js';

/** True in a column that keeps its sections clear of the screen's edges. */
export const InsetContext = createContext(false);

/** A section's corners: round when it is inset, and square from edge to edge. */
export const useCorners = () => useContext(InsetContext) && CARD;

import { createContext } from 'react';

export interface FocusTarget {
  /** Whether the input is required and still empty. */
  isMissing: boolean;
  focus(): void;
}

/** A form's text inputs by field name, in the order in which they first appeared. */
export const FocusTargetsContext = createContext(new Map<string, FocusTarget | undefined>());

import { useState } from 'react';

/**
 * Counts the changes of `isOpen` to true. As the `key` of a sheet's form, it resets the form on each
 * opening while the form stays mounted for the exit animation.
 */
export function useOpeningCount(isOpen: boolean): number {
  const [state, setState] = useState({ isOpen, count: 0 });
  if (state.isOpen !== isOpen) setState({ isOpen, count: state.count + (isOpen ? 1 : 0) });
  return state.count;
}

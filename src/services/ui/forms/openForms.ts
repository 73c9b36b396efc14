import { create } from 'zustand';

export const useOpenForms = create<number>(() => 0);

/** Returns how to count it as closed. */
export function countAsOpen(): () => void {
  useOpenForms.setState((count) => count + 1, true);
  return () => useOpenForms.setState((count) => count - 1, true);
}

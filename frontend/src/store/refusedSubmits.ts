import { create } from 'zustand';

/** Rises each time that a form is not saved, which tells its page to show the first error. */
export const useRefusedSubmits = create<{ count: number }>(() => ({ count: 0 }));

export function noteRefusedSubmit(): void {
  useRefusedSubmits.setState(({ count }) => ({ count: count + 1 }));
}

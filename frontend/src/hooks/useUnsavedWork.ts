import { useEffect } from 'react';
import { holdUnsavedWork } from '../store/unsavedWork.ts';

/** Keeps the browser build from reloading into a new version while `isUnsaved`. */
export function useUnsavedWork(isUnsaved: boolean): void {
  useEffect(() => (isUnsaved ? holdUnsavedWork() : undefined), [isUnsaved]);
}

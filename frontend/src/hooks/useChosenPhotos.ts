import { useState } from 'react';
import type { ChosenPhoto } from '../services/photos/types.ts';
import { useUnsavedWork } from './useUnsavedWork.ts';

interface Chosen {
  photos: ChosenPhoto[];
  setPhotos: (photos: ChosenPhoto[]) => void;
  isChanged: boolean;
}

/** An editor's photos, starting with those that the record already has. */
export function useChosenPhotos(savedKeys: string[] = []): Chosen {
  const [chosen, setPhotos] = useState<ChosenPhoto[]>();
  const [saved] = useState(() => savedKeys.map(key => ({ key })));
  useUnsavedWork(chosen !== undefined);
  return { photos: chosen ?? saved, setPhotos, isChanged: chosen !== undefined };
}

import { useState } from 'react';
import { messageOf } from '../services/failures.ts';
import { pickPhotos } from '../services/photos/picking.ts';
import type { LocalPhoto, PhotoSource } from '../services/photos/types.ts';
import { asUnsavedWork } from '../store/unsavedWork.ts';

export interface PhotoPicker {
  pick: (source: PhotoSource) => Promise<void>;
  problem: { denied: PhotoSource } | { message: string } | null;
}

export function usePhotoPicker(
  limit: number,
  onPicked: (photos: LocalPhoto[]) => void,
): PhotoPicker {
  const [problem, setProblem] = useState<PhotoPicker['problem']>(null);
  async function pick(source: PhotoSource): Promise<void> {
    try {
      const picked = await asUnsavedWork(pickPhotos(source, limit));
      if (picked === 'denied') {
        return setProblem({ denied: source });
      }
      setProblem(picked.problem === null ? null : { message: picked.problem });
      if (picked.photos.length > 0) {
        onPicked(picked.photos);
      }
    } catch (error) {
      setProblem({ message: messageOf(error) });
    }
  }
  return { pick, problem };
}

import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useUnsavedWork } from '../../hooks/useUnsavedWork.ts';

export interface TypedCredentials {
  email: string;
  password: string;
}

/** Copies what is typed into `kept`, from which Welcome's next form starts. */
export function useKeptInput<Values extends TypedCredentials>(
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
  kept: TypedCredentials,
): void {
  // Text carried over from another form is this one's default, so it does not make it dirty.
  const [hasCarriedText] = useState(kept.email + kept.password !== '');
  useUnsavedWork(hasCarriedText);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values: { email, password } }) => Object.assign(kept, { email, password }),
      }),
    [subscribe, kept],
  );
}

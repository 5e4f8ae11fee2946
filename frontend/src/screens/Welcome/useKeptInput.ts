import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

export interface TypedCredentials {
  email: string;
  password: string;
}

/** Copies what is typed into `kept`, from which Welcome's next form starts. */
export function useKeptInput<Values extends TypedCredentials>(
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
  kept: TypedCredentials,
): void {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values: { email, password } }) => Object.assign(kept, { email, password }),
      }),
    [subscribe, kept],
  );
}

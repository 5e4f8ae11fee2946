import { v4 } from 'uuid';

/** The app names each record that it creates, so that sending one twice makes no twin. */
export function newId(): string {
  return v4();
}

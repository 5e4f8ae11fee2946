import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import { create } from 'zustand';
import type { Tone } from '../theme/colors.ts';

const SHORTEST_TOAST_MS = 3000;
const READING_MS_PER_CHARACTER = 70;

export interface Toast {
  message: string;
  tone: Tone;
}

export interface Question {
  title: string;
  message: string;
  icon: MaterialDesignIconsIconName;
  /** The label of the button that says yes. */
  confirm: string;
  destructive?: boolean;
}

export interface MenuAction {
  label: string;
  icon: MaterialDesignIconsIconName;
  destructive?: boolean;
  run: () => unknown;
}

/** Asks for a reason, from presets or typed. */
export interface ReasonRequest {
  title: string;
  warning?: string;
  presets: string[];
  confirm: string;
  /** An empty reason is refused. */
  isRequired?: boolean;
  /** The sheet stays open, with what was typed, if this fails. */
  submit: (reason: string) => unknown;
}

export type Sheet =
  | ({ kind: 'question'; answer: (yes: boolean) => void } & Question)
  | { kind: 'menu'; title: string; actions: MenuAction[] }
  | ({ kind: 'reason' } & ReasonRequest);

export const useOverlays = create<{ toast: Toast | null; sheet: Sheet | null }>(() => ({
  toast: null,
  sheet: null,
}));

let toastTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string, tone: Tone = 'success'): void {
  clearTimeout(toastTimer);
  useOverlays.setState({ toast: { message, tone } });
  toastTimer = setTimeout(
    () => useOverlays.setState({ toast: null }),
    Math.max(SHORTEST_TOAST_MS, message.length * READING_MS_PER_CHARACTER),
  );
}

/** Takes a toast away early, once what it says is no longer true. */
export function withdrawToast(message: string): void {
  if (useOverlays.getState().toast?.message === message) {
    useOverlays.setState({ toast: null });
  }
}

export function closeSheet(): void {
  useOverlays.setState({ sheet: null });
}

export function ask(question: Question): Promise<boolean> {
  return new Promise(answer =>
    useOverlays.setState({ sheet: { kind: 'question', answer, ...question } }),
  );
}

export function showMenu(title: string, actions: MenuAction[]): void {
  useOverlays.setState({ sheet: { kind: 'menu', title, actions } });
}

export function askForReason(request: ReasonRequest): void {
  useOverlays.setState({ sheet: { kind: 'reason', ...request } });
}

import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { Thumbnail } from './Thumbnail.tsx';

const photo = () => screen.getByRole('img', { name: 'Proof' });
const press = (name: string) => userEvent.press(screen.getByRole('button', { name }));
const position = () => Object.assign({}, ...StyleSheet.flatten(photo().props.style).transform);

/** As on a device, each update counts from where the gesture began. */
function perform(testId: 'pinch' | 'drag', ...updates: object[]) {
  const gesture = createGestureController(testId);
  act(() => {
    gesture.begin();
    gesture.activate();
    updates.forEach(update => gesture.update(update));
    gesture.end();
  });
}

beforeEach(async () => {
  render(<Thumbnail photo={{ key: 'abc' }} label="Proof" />);
  await press('Open proof');
  fireEvent(photo(), 'layout', { nativeEvent: { layout: { width: 400, height: 600 } } });
});

test('a pinch carries on from the last one, between the whole photo and five times', () => {
  perform('pinch', { scale: 1.25 }, { scale: 2 });
  expect(position().scale).toBeCloseTo(2);
  perform('pinch', { scale: 1.5 });
  expect(position().scale).toBeCloseTo(3);
  perform('pinch', { scale: 10 });
  expect(position().scale).toBe(5);
  perform('pinch', { scale: 0.01 });
  expect(position().scale).toBe(1);
});

test('a drag stops at the edges, and turns back from one at once', () => {
  perform('pinch', { scale: 2 });
  perform('drag', { translationX: 10, translationY: -5 }, { translationX: 30, translationY: -40 });
  expect(position()).toEqual({ scale: 2, translateX: 30, translateY: -40 });
  perform(
    'drag',
    { translationX: 900, translationY: -900 },
    { translationX: 890, translationY: -900 },
  );
  expect(position()).toEqual({ scale: 2, translateX: 190, translateY: -300 });
});

test('pinching out draws the photo back into its frame', () => {
  perform('pinch', { scale: 3 });
  perform('drag', { translationX: 900, translationY: 900 });
  perform('pinch', { scale: 0.5 });
  expect(position()).toEqual({ scale: 1.5, translateX: 100, translateY: 150 });
});

test('the button zooms in, and from anywhere back to the whole photo', async () => {
  await press('Zoom in');
  perform('drag', { translationX: 50, translationY: 60 });
  expect(position()).toEqual({ scale: 2.5, translateX: 50, translateY: 60 });
  await press('Zoom out');
  expect(position()).toEqual({ scale: 1, translateX: 0, translateY: 0 });
});

import { trigger } from 'react-native-haptic-feedback';

export function tapLightly(): void {
  trigger('impactLight');
}

import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import {
  AccessibilityInfo,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useRefusedSubmits } from '../../store/refusedSubmits.ts';
import { SPACE } from '../../theme/scales.ts';

/** The fields of one page that show an error, each with the words for a screen reader. */
const FieldErrors = createContext(new Map<View, string>());

/** The ref for a field's outer view, by which its page finds it while it has an error. */
export function useFieldErrorRef(spoken: string | undefined): RefObject<View | null> {
  const errors = useContext(FieldErrors);
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = ref.current;
    if (!view || !spoken) {
      return undefined;
    }
    errors.set(view, spoken);
    return () => void errors.delete(view);
  }, [errors, spoken]);
  return ref;
}

function boundsOf(view: View): Promise<{ top: number; bottom: number }> {
  return new Promise(resolve =>
    view.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

/** When a form in it is refused, this scrolls to the first field with an error and announces it. */
export function FormScrollView({ children, ...props }: ScrollViewProps): ReactElement {
  const [errors] = useState(() => new Map<View, string>());
  const scroller = useRef<ScrollView>(null);
  const contentTop = useRef<View>(null);
  const refusals = useRefusedSubmits(state => state.count);

  useEffect(() => {
    async function showFirstError(): Promise<void> {
      const fields = await Promise.all(
        [...errors].map(async ([view, spoken]) => ({ spoken, ...(await boundsOf(view)) })),
      );
      const [first] = fields.sort((a, b) => a.top - b.top);
      const frame = scroller.current?.getNativeScrollRef();
      if (first && frame && contentTop.current) {
        const [visible, content] = await Promise.all([
          boundsOf(frame as View),
          boundsOf(contentTop.current),
        ]);
        AccessibilityInfo.announceForAccessibility(first.spoken);
        if (first.top < visible.top || first.bottom > visible.bottom) {
          // In a field taller than the page, the error at its foot matters most.
          const top = Math.max(first.top - SPACE.lg, first.bottom - (visible.bottom - visible.top));
          scroller.current?.scrollTo({ y: top - content.top, animated: false });
        }
      }
    }
    const frame = requestAnimationFrame(() => void showFirstError());
    return () => cancelAnimationFrame(frame);
  }, [errors, refusals]);

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...props}>
      <View ref={contentTop} collapsable={false} style={styles.contentTop} />
      <FieldErrors value={errors}>{children}</FieldErrors>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ contentTop: { position: 'absolute', top: 0 } });

import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  AccessibilityInfo,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { useRefusedSubmits } from '../../store/refusedSubmits.ts';
import { SPACE } from '../../theme/scales.ts';

interface FormPage {
  /** The fields that show an error, each with the words for a screen reader. */
  errors: Map<View, string>;
  bringIntoView: (view: View) => Promise<void>;
}

const FormPageContext = createContext<FormPage | null>(null);

/** The ref for a field's outer view, by which its page finds it while it has an error. */
export function useFieldErrorRef(spoken: string | undefined): RefObject<View | null> {
  const page = useContext(FormPageContext);
  const ref = useRef<View>(null);
  useAnnouncement(page === null && spoken);
  useEffect(() => {
    const view = ref.current;
    if (!page || !view || !spoken) {
      return undefined;
    }
    page.errors.set(view, spoken);
    return () => void page.errors.delete(view);
  }, [page, spoken]);
  return ref;
}

/** For an answer that belongs to no field: its page scrolls to it when it appears. */
export function BroughtIntoView({ children }: { children: ReactNode }): ReactElement {
  const page = useContext(FormPageContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    const frame = requestAnimationFrame(
      () => void (ref.current && page?.bringIntoView(ref.current)),
    );
    return () => cancelAnimationFrame(frame);
  }, [page]);
  return (
    <View ref={ref} collapsable={false} style={styles.answer}>
      {children}
    </View>
  );
}

function boundsOf(view: View): Promise<{ top: number; bottom: number }> {
  return new Promise(resolve =>
    view.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

async function showFirstError({ errors, bringIntoView }: FormPage): Promise<void> {
  const fields = await Promise.all(
    [...errors].map(async ([view, spoken]) => ({ view, spoken, ...(await boundsOf(view)) })),
  );
  const [first] = fields.sort((a, b) => a.top - b.top);
  if (first) {
    AccessibilityInfo.announceForAccessibility(first.spoken);
    await bringIntoView(first.view);
  }
}

/** When a form in it is refused, this scrolls to the first field with an error and announces it. */
export function FormScrollView({ children, ...props }: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const contentTop = useRef<View>(null);
  // Welcome and the sheets lie outside the navigator.
  const navigation = useContext(NavigationContext);
  const refusals = useRefusedSubmits(state => state.count);
  const [page] = useState<FormPage>(() => ({
    errors: new Map(),
    async bringIntoView(view) {
      const frame = scroller.current?.getNativeScrollRef();
      if (!frame || !contentTop.current) {
        return;
      }
      const [wanted, visible, content] = await Promise.all([
        boundsOf(view),
        boundsOf(frame as View),
        boundsOf(contentTop.current),
      ]);
      if (wanted.top < visible.top || wanted.bottom > visible.bottom) {
        // In a field taller than the page, the error at its foot matters most.
        const top = Math.max(wanted.top - SPACE.lg, wanted.bottom - (visible.bottom - visible.top));
        scroller.current?.scrollTo({ y: top - content.top, animated: false });
      }
    },
  }));

  useEffect(() => {
    // A covered screen may hold errors of its own, which this refusal is not about.
    if (navigation?.isFocused() === false) {
      return undefined;
    }
    const frame = requestAnimationFrame(() => void showFirstError(page));
    return () => cancelAnimationFrame(frame);
  }, [page, navigation, refusals]);

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...props}>
      <View ref={contentTop} collapsable={false} style={styles.contentTop} />
      <FormPageContext value={page}>{children}</FormPageContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  contentTop: { position: 'absolute', top: 0 },
  answer: { gap: SPACE.md },
});

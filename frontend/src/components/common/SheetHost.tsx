import { useRef, type ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { closeSheet, useOverlays, type MenuAction, type Question } from '../../store/overlays.ts';
import { COLUMN_WIDTH, RADIUS, SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { FormScrollView } from '../forms/FormScrollView.tsx';
import { ReasonForm } from '../forms/ReasonForm.tsx';
import { Button } from './Button.tsx';
import { DoubleTapShield } from './DoubleTapShield.tsx';
import { Column, Row } from './Layout.tsx';
import { IconTile, LinkRow } from './Rows.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

function Confirmation({
  title,
  message,
  icon,
  confirm,
  destructive,
  onAnswer,
}: Question & { onAnswer: (yes: boolean) => void }): ReactElement {
  return (
    <>
      <Column centred gap="sm">
        <IconTile large icon={icon} tone={destructive ? 'danger' : 'accent'} />
        <Text role="heading" variant="header" centred>
          {title}
        </Text>
        <Text color="secondary" centred>
          {message}
        </Text>
      </Column>
      <Row>
        <Button kind="plain" flex={1} label="Cancel" onPress={() => onAnswer(false)} />
        <Button
          kind={destructive ? 'danger' : 'main'}
          flex={1}
          label={confirm}
          onPress={() => onAnswer(true)}
        />
      </Row>
    </>
  );
}

function Menu({ title, actions }: { title: string; actions: MenuAction[] }): ReactElement {
  return (
    <Column>
      <Text role="heading" variant="header" numberOfLines={2}>
        {title}
      </Text>
      {actions.map(({ run, ...action }) => (
        <LinkRow
          key={action.label}
          {...action}
          endIcon={null}
          onPress={() => {
            closeSheet();
            run();
          }}
        />
      ))}
      <Button kind="plain" label="Cancel" onPress={closeSheet} />
    </Column>
  );
}

/** The one modal for questions, menus and reasons: iOS cannot open a second over a closing first. */
export function SheetHost(): ReactElement | null {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useOverlays(state => state.sheet);
  const isSubmitting = useRef(false);
  if (!sheet) {
    return null;
  }
  // A reason on its way cannot be taken back, and its sheet is where a failure would be shown.
  async function stayingOpen(submit: () => unknown): Promise<void> {
    isSubmitting.current = true;
    try {
      await submit();
    } finally {
      isSubmitting.current = false;
    }
  }
  function answer(yes: boolean): void {
    closeSheet();
    if (sheet?.kind === 'question') {
      sheet.answer(yes);
    }
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={sheet.title}
      onRequestClose={() => isSubmitting.current || answer(false)}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, sheet.kind === 'menu' && styles.atFoot]}
      >
        {/* A stray tap must not throw a typed reason away. */}
        {sheet.kind !== 'reason' && (
          <Touchable
            aria-hidden
            tabIndex={-1}
            onPress={() => answer(false)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <FormScrollView
          style={[styles.sheet, { marginTop: top + SPACE.lg, marginBottom: bottom + SPACE.lg }]}
          contentContainerStyle={styles.content}
        >
          {sheet.kind === 'question' && <Confirmation {...sheet} onAnswer={answer} />}
          {sheet.kind === 'menu' && <Menu {...sheet} />}
          {sheet.kind === 'reason' && (
            <ReasonForm {...sheet} submit={reason => stayingOpen(() => sheet.submit(reason))} />
          )}
        </FormScrollView>
      </KeyboardAvoidingView>
      <DoubleTapShield />
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    backgroundColor: colors.scrim,
  },
  atFoot: { justifyContent: 'flex-end' },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: COLUMN_WIDTH.narrow,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  content: { padding: SPACE.xl, gap: SPACE.lg },
}));

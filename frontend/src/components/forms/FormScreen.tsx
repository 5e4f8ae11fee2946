import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.ts';
import type { Submission } from '../../hooks/useSubmission.ts';
import { Button } from '../common/Button.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { Screen } from '../common/Screen.tsx';
import { ScrollPage } from '../common/Scrolling.tsx';
import { FormFailure } from './FormFailure.tsx';
import { SavingContext } from './SavingContext.ts';

interface Props {
  title: string;
  submitLabel: string;
  submission: Submission;
  /** Leaving would lose something, so it asks first. */
  hasInput: boolean;
  destructive?: boolean;
  /** Where to go once saved; back, by default. */
  onDone?: () => void;
  children: ReactNode;
}

export function FormScreen({
  title,
  submitLabel,
  submission,
  hasInput,
  destructive,
  onDone,
  children,
}: Props): ReactElement {
  const { goBack } = useNavigation();
  const { isDone, isBusy, isLocked, submit } = submission;
  useLeaveGuard(hasInput && !isDone, submission);
  const leave = useEffectEvent(onDone ?? goBack);
  useEffect(() => {
    if (!isDone) {
      return undefined;
    }
    // A frame later, so that word of the save is painted before the screen beneath renders.
    let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(() => leave())));
    return () => cancelAnimationFrame(frame);
  }, [isDone]);

  const footer = (
    <>
      <FormFailure submission={submission} />
      <Row>
        <Button kind="plain" flex={1} label="Cancel" disabled={isBusy || isDone} onPress={goBack} />
        <Button
          kind={destructive ? 'danger' : 'main'}
          flex={2}
          label={submitLabel}
          busy={isBusy || isDone}
          onPress={submit}
        />
      </Row>
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <ScrollPage>
        <Column gap="xxl" style={isLocked && styles.locked}>
          <SavingContext value={isLocked}>{children}</SavingContext>
        </Column>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });

import { countCharacters, type Range } from '@wlc/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { SPACE } from '../../theme/scales.ts';
import { IconButton } from '../common/Button.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { Text } from '../common/Text.tsx';
import { Input } from './Input.tsx';

interface Props {
  label: string;
  text: string;
  limit: Range;
  canSend: boolean;
  onChange: (text: string) => void;
  onSend: () => unknown;
  /** Buttons shown before the text box. */
  children?: ReactNode;
}

/** A box and a Send button, for a screen's footer. */
export function Composer({
  label,
  text,
  limit,
  canSend,
  onChange,
  onSend,
  children,
}: Props): ReactElement {
  const excess = countCharacters(text) - limit.max;
  useAnnouncement(excess > 0 && `Use at most ${limit.max} characters.`);
  return (
    <>
      <Row gap="xs">
        {children}
        <Column grow>
          <Input
            multiline
            numberOfLines={text.length > 24 || text.includes('\n') ? 4 : 1}
            label={label}
            placeholder={label}
            value={text}
            invalid={excess > 0}
            onChangeText={onChange}
            contentStyle={styles.box}
          />
        </Column>
        <IconButton
          icon="send"
          label="Send"
          color="accent"
          disabled={!canSend || excess > 0}
          onPress={onSend}
        />
      </Row>
      {excess > 0 && (
        <Text role="alert" variant="caption" color="danger">
          Use at most {limit.max} characters: that is {excess} too many.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 48, maxHeight: 120, paddingTop: SPACE.md + 2 },
});

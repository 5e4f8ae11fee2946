import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MyEntry } from '../../services/challengeProgress.ts';
import { Column, Row } from '../common/Layout.tsx';
import { EntryPill } from './Pills.tsx';

interface Props {
  entry: MyEntry | undefined;
  top?: boolean;
  children: ReactNode;
}

/** Words with an entry's pill beside them, or under them where it would squeeze them. */
export function WithEntryPill({ entry, top, children }: Props): ReactElement {
  return (
    <Row grow wrap top={top} gap="xs">
      <Column gap="none" grow style={styles.words}>
        {children}
      </Column>
      {entry && <EntryPill entry={entry} />}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { minWidth: 104 } });

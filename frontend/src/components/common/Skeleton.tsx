import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { Card } from './Card.tsx';
import { Column, Row } from './Layout.tsx';

const COPIES = { rows: 3, pictures: 2, tiles: 6 };

export type SkeletonShape = keyof typeof COPIES;

export function Skeleton({ shape = 'rows' }: { shape?: SkeletonShape }): ReactElement {
  const styles = useStyles();
  const lines = (
    <>
      <View style={[styles.bone, styles.short]} />
      <View style={styles.bone} />
    </>
  );
  const card =
    shape === 'rows' ? (
      <Row gap="md">
        <View style={[styles.bone, styles.disc]} />
        <Column gap="sm" grow>
          {lines}
        </Column>
      </Row>
    ) : (
      <>
        <View style={[styles.bone, styles.picture]} />
        {lines}
      </>
    );
  return (
    <Row wrap gap="md" accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: COPIES[shape] }, (_, index) => (
        <Card key={index} style={shape === 'tiles' ? styles.tile : styles.whole}>
          {card}
        </Card>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  whole: { width: '100%' },
  tile: { flexBasis: 108, flexGrow: 1, padding: SPACE.sm },
  bone: { height: 12, borderRadius: RADIUS.round, backgroundColor: colors.neutralTint },
  disc: { width: 40, height: 40 },
  picture: { height: 104, borderRadius: RADIUS.control },
  short: { width: '55%' },
}));

import { mediaUrl, type Group } from '@wlc/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { coverFor } from '../../theme/colors.ts';
import { RADIUS } from '../../theme/scales.ts';
import { countOf } from '../../wording/numbers.ts';
import { Gradient } from '../common/Gradient.tsx';
import { Icon } from '../common/Icon.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { Pill } from '../common/Pill.tsx';
import { Text } from '../common/Text.tsx';
import { RemoteImage } from '../photos/RemoteImage.tsx';

export function GroupSummary({ group, folded }: { group: Group; folded?: boolean }): ReactElement {
  const { id, name, description, coverKey, memberCount, joined } = group;
  return (
    <>
      <Row gap="md">
        <View style={styles.cover}>
          <Gradient diagonal stops={coverFor(id)} />
          {coverKey === null ? (
            <Icon name="account-group" size="tab" color="onPicture" />
          ) : (
            <RemoteImage path={mediaUrl(coverKey)} thumb label="" style={StyleSheet.absoluteFill} />
          )}
        </View>
        <Column gap="xs" grow>
          <Text variant="cardTitle">{name}</Text>
          <Row wrap>
            <Text variant="caption">{countOf(memberCount, 'member')}</Text>
            {joined && <Pill tone="success" icon="check" label="Joined" />}
          </Row>
        </Column>
      </Row>
      {description !== '' && (
        <Text color="secondary" numberOfLines={folded ? 2 : undefined}>
          {description}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
});

import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FLAG_PILLS } from '../../components/review/Flags.tsx';
import type { LateBatch } from '../../services/lateBatches.ts';
import { countOf, formatNumber } from '../../wording/numbers.ts';
import { spokenName } from '../../wording/people.ts';
import { countLateEntries } from '../../wording/proofs.ts';
import { Tile, TileWords } from './Tile.tsx';

interface Props {
  batch: LateBatch;
  /** False while more of its entries may be on pages that are not loaded, or filtered out. */
  isWhole: boolean;
  width: number;
  onOpen: () => void;
}

export function LateBatchTile({ batch, isWhole, width, onOpen }: Props): ReactElement {
  const { member, challenge, entries } = batch;
  const total = sumBy(entries, ({ activity }) => activity.points);
  const [count, points] = isWhole
    ? [countLateEntries(entries.length), countOf(total, 'point')]
    : [`${formatNumber(entries.length)}+ late entries`, `${formatNumber(total)}+ points`];
  const flags = (['overdue', 'sent_late'] as const).filter(flag =>
    entries.some(entry => entry.flags.includes(flag)),
  );
  const sentence = [
    spokenName(member),
    count,
    challenge.title,
    points,
    ...flags.map(flag => FLAG_PILLS[flag].label),
  ];
  return (
    <View style={{ width }}>
      <Tile
        label={`Batch: ${sentence.join(', ')}`}
        picture={<TileWords icon="layers-triple-outline" text={count} />}
        member={member}
        lines={[challenge.title, points]}
        flags={flags}
        onOpen={onOpen}
      />
    </View>
  );
}

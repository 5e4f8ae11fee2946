import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Column } from '../../components/common/Layout.tsx';
import { SwitchRow } from '../../components/forms/SwitchRow.tsx';
import type { EditorControl } from './ActivityFields.tsx';
import { OwnProofsWarning } from './OwnProofsWarning.tsx';

/** Whether the creator of a new private challenge has a seat in it. */
export function TakingPart({ control }: { control: EditorControl }): ReactElement {
  const { field } = useController({ control, name: 'takePart' });
  const onlyHosts = field.value === false;
  return (
    <Column>
      <SwitchRow
        label="Host without taking part"
        detail="You invite and review, and stay off the leaderboard and the chat."
        value={onlyHosts}
        onChange={isOn => field.onChange(!isOn)}
      />
      {!onlyHosts && <OwnProofsWarning control={control} />}
    </Column>
  );
}

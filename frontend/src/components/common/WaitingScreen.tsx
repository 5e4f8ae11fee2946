import type { ReactElement } from 'react';
import type { Loaded } from '../../hooks/useQueries.ts';
import { Screen } from './Screen.tsx';
import { ScrollPage } from './Scrolling.tsx';
import { Waiting } from './States.tsx';

/** A screen whose record has not come yet. */
export function WaitingScreen({ title, on }: { title: string; on: Loaded<unknown> }): ReactElement {
  return (
    <Screen title={title}>
      <ScrollPage>
        <Waiting on={on} />
      </ScrollPage>
    </Screen>
  );
}

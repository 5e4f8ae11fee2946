import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction.ts';
import { discardRefusedSettings, insistOnSettings } from '../../services/hydration/settings.ts';
import { useHydration } from '../../store/hydration.ts';
import { Button } from '../common/Button.tsx';
import { Row } from '../common/Layout.tsx';
import { Notice } from '../common/Notice.tsx';
import { BroughtIntoView } from '../forms/FormScrollView.tsx';

/** Asks what to do with hydration settings that the server did not take. */
export function RefusedSettings(): ReactElement | null {
  const refusal = useHydration(state => state.refusal);
  const { perform, isBusy } = useAction();
  return refusal === null ? null : (
    <BroughtIntoView>
      <Notice tone="danger" text={`Your settings are only on this device. ${refusal}`} />
      <Row>
        <Button
          kind="plain"
          flex={1}
          label="Discard mine"
          disabled={isBusy}
          onPress={() => perform(discardRefusedSettings)}
        />
        <Button
          flex={1}
          label="Keep mine"
          disabled={isBusy}
          onPress={() => perform(insistOnSettings)}
        />
      </Row>
    </BroughtIntoView>
  );
}

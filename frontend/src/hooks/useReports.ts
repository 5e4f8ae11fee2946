import type { OpenReport, ReportTargetType } from '@wlc/domain';
import { call } from '../services/api/call.ts';
import { refresh } from '../services/cache/queryClient.ts';
import { newId } from '../services/ids.ts';
import { askForReason, showToast, type MenuAction } from '../store/overlays.ts';
import { usePages, type Paged } from './useQueries.ts';

export function useOpenReports(): Paged<OpenReport> {
  return usePages('listReports');
}

export async function resolveReport(id: string, action: 'keep' | 'remove'): Promise<void> {
  await call('resolveReport', { params: { id }, body: { action } });
  refresh('listReports');
}

export function reportAction(targetType: ReportTargetType, targetId: string): MenuAction {
  const id = newId();
  return {
    label: 'Report',
    icon: 'flag-outline',
    run: () =>
      askForReason({
        title: `Report this ${targetType}`,
        presets: ['Spam', 'Unkind or abusive', 'Unsafe advice', 'Inappropriate photo'],
        confirm: 'Report',
        async submit(reason) {
          await call('createReport', { body: { id, targetType, targetId, reason } });
          showToast('Reported. A moderator will take a look.');
        },
      }),
  };
}

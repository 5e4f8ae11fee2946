import type { Account, OpenReport, ReportTargetType } from '@wlc/domain';
import { call } from '../services/api/call.ts';
import { refresh, removeFromList } from '../services/cache/queryClient.ts';
import { isRefusal } from '../services/failures.ts';
import { askForReason, showToast, type MenuAction, type Question } from '../store/overlays.ts';
import { REPORTED_KINDS } from '../wording/reports.ts';
import { perform } from './useAction.ts';
import { usePages, type Paged } from './useQueries.ts';

export function useOpenReports(): Paged<OpenReport> {
  return usePages('listReports');
}

export async function resolveReport(
  { id, targetId }: OpenReport,
  action: 'keep' | 'remove',
): Promise<void> {
  const unlist = (): void => removeFromList('listReports', report => report.targetId === targetId);
  try {
    await call('resolveReport', { params: { id }, body: { action } });
    unlist();
  } catch (error) {
    // The next report must move up now, while the tap's place is guarded, and not at the refetch.
    if (isRefusal(error, 'already_resolved')) {
      unlist();
    }
    throw error;
  } finally {
    refresh('listReports');
  }
}

export function reportAction(targetType: ReportTargetType, targetId: string): MenuAction {
  const { noun, reasons } = REPORTED_KINDS[targetType];
  return {
    label: 'Report',
    icon: 'flag-outline',
    run: () =>
      askForReason({
        title: `Report this ${noun}`,
        presets: reasons,
        confirm: 'Report',
        async submit(reason) {
          await call('createReport', { body: { targetType, targetId, reason } });
          showToast('Reported. A moderator will take a look.');
        },
      }),
  };
}

export function removalQuestion(kind: ReportTargetType): Question {
  const { noun, removal } = REPORTED_KINDS[kind];
  return {
    title: `Remove this ${noun}?`,
    message: removal,
    icon: 'trash-can-outline',
    confirm: 'Remove',
    destructive: true,
  };
}

/** What can be done about another's post or comment: anyone reports it, and a moderator removes it. */
export function actionsOnOthers(
  { role }: Account,
  kind: 'post' | 'comment',
  id: string,
  remove: () => Promise<unknown>,
): MenuAction[] {
  const removal: MenuAction = {
    label: 'Remove',
    icon: 'trash-can-outline',
    destructive: true,
    run: () => perform(remove, { question: removalQuestion(kind), done: 'Removed.' }),
  };
  return [reportAction(kind, id), ...(role === 'moderator' ? [removal] : [])];
}

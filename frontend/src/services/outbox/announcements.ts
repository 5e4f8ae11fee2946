import { useConnection } from '../../store/connection.ts';
import { showToast } from '../../store/overlays.ts';
import { SENDING_RESUMES } from '../../wording/connection.ts';

export function announceQueued(): void {
  const { status } = useConnection.getState();
  showToast(
    status === 'online'
      ? 'Queued. Sending it now.'
      : `Queued. It will be sent when ${SENDING_RESUMES[status]}.`,
    'info',
  );
}

export function announceNotSent(failure: string): void {
  showToast(`Not sent: ${failure}`, 'danger');
}

import { render, screen } from '@testing-library/react-native';
import { useConnection } from '../../store/connection.ts';
import { useOutbox } from '../../store/outbox.ts';
import { OutboxPill } from './OutboxPill.tsx';

const CUP = {
  id: 'cup',
  order: 1,
  content: { kind: 'water' as const, amountMl: 250, loggedAt: '', dayDate: '2027-01-10' },
  photos: [],
  failure: null,
  erringMs: 0,
};

test.each([
  ['online', 'Sending'],
  ['offline', 'Queued'],
] as const)('an item that is being tried %s reads %s', async (status, label) => {
  useConnection.setState({ status });
  useOutbox.setState({ sending: { id: CUP.id, progress: 0 } });
  await render(<OutboxPill item={CUP} />);
  expect(screen.queryByText(label)).not.toBeNull();
});

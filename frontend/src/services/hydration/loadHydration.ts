import { NO_HYDRATION, useHydration } from '../../store/hydration.ts';
import { readSettings } from './settings.ts';
import { readWaterLogs } from './waterLogs.ts';

export async function loadHydration(userId: string): Promise<void> {
  const [stored, logs] = await Promise.all([readSettings(userId), readWaterLogs(userId)]);
  useHydration.setState({ ...NO_HYDRATION, ...stored, userId, logs });
}

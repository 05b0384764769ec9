import type { Session } from '../../dev/presetApp';
import type { AppDriver } from './AppDriver';

export async function openToursTab(app: AppDriver, session?: Session): Promise<void> {
  await app.open({ session });
  await app.page.getByRole('tab', { name: 'Tours' }).tap();
}

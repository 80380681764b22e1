import { openRepositories, type RepositoryServices } from '@/database/openRepositories';

import { loadLargeDataset } from './large';
import { loadLongestDataset } from './longest';
import { loadSampleDataset } from './sample';

/** Fills the empty database of `services` with dates relative to its clock, and closes it. */
export async function loadDataset(
  name: 'sample' | 'large' | 'longest',
  services: RepositoryServices,
): Promise<void> {
  let now = services.clock.getNow();
  const repositories = await openRepositories({ ...services, clock: { getNow: () => now } });
  try {
    if (name === 'sample') await loadSampleDataset(repositories, (instant) => (now = instant));
    if (name === 'large') await loadLargeDataset(repositories);
    if (name === 'longest') await loadLongestDataset(repositories);
  } finally {
    await repositories.close();
  }
}

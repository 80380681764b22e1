import { createBackup } from '@/backup/createBackup';

import { buildClientInput } from '../../builders';
import { createServices, withRepositories } from '../../renderApp';
import { seedQuote } from '../../seeds';
import { pressButton } from '../../userActions';

/** Returns the text of a backup of "Birch Roofing", with a logo, one client and two quotes. */
export async function createBackupText() {
  return withRepositories(await createServices(), async (repositories) => {
    await repositories.company.updateCompany({ name: 'Birch Roofing' });
    await repositories.company.setLogo('QklSQ0g=');
    const { id: clientId } = await repositories.clients.createClient(buildClientInput());
    await seedQuote(repositories, { clientId });
    await seedQuote(repositories, { clientId });
    return (await createBackup(repositories)).text;
  });
}

export async function pickBackupFile(services, text, sizeBytes = undefined) {
  services.files.setNextPickedFile('backup.json', text, sizeBytes);
  await pressButton('Restore from a backup');
}

export async function restoreBackupFile(services, text) {
  await pickBackupFile(services, text);
  await pressButton('Replace my data');
}

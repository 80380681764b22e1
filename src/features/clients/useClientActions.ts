import { usePrompt } from '@/components/sheets/promptContext';
import { showSuccessToast } from '@/hooks/toasts';
import { useWrite } from '@/hooks/useWrite';

export function useClientActions(clientId: string, onDeleted: () => void) {
  const write = useWrite();
  const { askConfirmation } = usePrompt();

  async function deleteClient() {
    const isConfirmed = await askConfirmation({
      title: 'Delete this client?',
      message: 'Their details and your notes will be removed. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await write(({ clients }) => clients.deleteClient(clientId))).isSuccess) {
      onDeleted();
      showSuccessToast('Client deleted');
    }
  }

  async function archiveClient() {
    const isConfirmed = await askConfirmation({
      title: 'Archive this client?',
      message:
        'Archiving hides them from your lists and keeps their quotes. You can restore them at any time. A client with quotes can’t be deleted.',
      confirmLabel: 'Archive',
    });
    if (isConfirmed) {
      await write(({ clients }) => clients.setArchived(clientId, true));
    }
  }

  function restoreClient() {
    return write(({ clients }) => clients.setArchived(clientId, false));
  }

  return { deleteClient, archiveClient, restoreClient };
}

import { type Client, type ClientInput, clientInputSchema, EMPTY_CLIENT_INPUT } from '@/domain/client';
import { ClientFields } from '@/features/common/ClientFields';
import { FormScreen } from '@/features/common/FormScreen';
import { showSuccessToast } from '@/hooks/toasts';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWrite } from '@/hooks/useWrite';

interface ClientFormProps {
  title: string;
  /** Omitted for a new client. */
  client?: Client;
}

export function ClientForm({ title, client }: ClientFormProps) {
  const write = useWrite();
  const form = useSchemaForm(clientInputSchema, client ?? EMPTY_CLIENT_INPUT);

  async function saveClient(input: ClientInput) {
    if (client) {
      return write(({ clients }) => clients.updateClient(client.id, input));
    }
    const result = await write(({ clients }) => clients.createClient(input));
    if (result.isSuccess) {
      // The new row may be outside the list's scroll position, search or filter.
      showSuccessToast('Client added');
    }
    return result;
  }

  return (
    <FormScreen title={title} form={form} onSave={saveClient}>
      <ClientFields control={form.control} />
    </FormScreen>
  );
}

import { useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { type ClientInput, clientInputSchema, EMPTY_CLIENT_INPUT } from '@/domain/client';
import { ClientFields } from '@/features/common/ClientFields';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWrite } from '@/hooks/useWrite';

interface NewClientSheetProps {
  initialName: string;
  onCreated: (clientId: string) => void;
  onClose: () => void;
}

export function NewClientSheet({ initialName, onCreated, onClose }: NewClientSheetProps) {
  const write = useWrite();
  const form = useSchemaForm(clientInputSchema, { ...EMPTY_CLIENT_INPUT, company: initialName });
  const { isDirty } = useFormState({ control: form.control });

  async function createClient(input: ClientInput) {
    const result = await write(({ clients }) => clients.createClient(input));
    if (result.isSuccess) onCreated(result.value.id);
  }

  return (
    <Sheet
      title="New client"
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<Button label="Add client" onPress={() => form.handleSubmit(createClient)()} />}
    >
      <ClientFields control={form.control} />
    </Sheet>
  );
}

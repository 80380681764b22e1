import { FormTextField } from '@/components/forms/FormTextField';
import type { CurrencyCode } from '@/domain/currency';
import type { Category, Service, ServiceInput } from '@/domain/library';
import { FormScreen } from '@/features/common/FormScreen';
import { showSuccessToast } from '@/hooks/toasts';
import { useFormatters } from '@/hooks/useFormatters';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWrite } from '@/hooks/useWrite';

import { CategoryField } from './CategoryField';
import { DeleteButton } from './DeleteButton';
import { createDuplicateNameHandler } from './duplicateName';
import { PriceFields } from './PriceFields';
import { createServiceFormSchema, createServiceFormValues } from './serviceFormSchema';
import { useLibraryDeletion } from './useLibraryDeletion';

interface ServiceFormProps {
  title: string;
  /** Null for a new service. */
  service: Service | null;
  categories: Category[];
  defaultCurrency: CurrencyCode;
}

export function ServiceForm({ title, service, categories, defaultCurrency }: ServiceFormProps) {
  const write = useWrite();
  const { decimalSeparator } = useFormatters();
  const { deleteService } = useLibraryDeletion();
  const form = useSchemaForm(
    createServiceFormSchema(decimalSeparator),
    createServiceFormValues(service, defaultCurrency, decimalSeparator),
  );

  async function saveService(input: ServiceInput) {
    const options = { handleError: createDuplicateNameHandler(form.setError) };
    if (service) {
      return write(({ services }) => services.updateService(service.id, input), options);
    }
    const result = await write(({ services }) => services.createService(input), options);
    if (result.isSuccess) {
      showSuccessToast('Service added');
    }
    return result;
  }

  return (
    <FormScreen
      title={title}
      form={form}
      onSave={saveService}
      renderHeaderAction={(closeScreen) =>
        service && (
          <DeleteButton label="Delete service" onPress={() => deleteService(service.id, closeScreen)} />
        )
      }
    >
      <FormTextField control={form.control} name="name" label="Name" autoFocus={!service} />
      <FormTextField control={form.control} name="description" label="Description" kind="multiline" />
      <PriceFields form={form} />
      <CategoryField control={form.control} categories={categories} />
    </FormScreen>
  );
}

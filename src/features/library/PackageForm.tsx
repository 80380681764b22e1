import { FormTextField } from '@/components/forms/FormTextField';
import type { PackageInput, PackageWithServices } from '@/domain/library';
import { FormScreen } from '@/features/common/FormScreen';
import { useFormatters } from '@/hooks/useFormatters';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWrite } from '@/hooks/useWrite';

import { DeleteButton } from './DeleteButton';
import { createPackageFormSchema, createPackageFormValues } from './packageFormSchema';
import { PackageItemsField } from './PackageItemsField';
import { useLibraryDeletion } from './useLibraryDeletion';

interface PackageFormProps {
  title: string;
  /** Omitted for a new package. */
  servicePackage?: PackageWithServices;
}

export function PackageForm({ title, servicePackage }: PackageFormProps) {
  const write = useWrite();
  const { decimalSeparator } = useFormatters();
  const { deletePackage } = useLibraryDeletion();
  const form = useSchemaForm(
    createPackageFormSchema(decimalSeparator),
    createPackageFormValues(servicePackage, decimalSeparator),
  );

  function savePackage(input: PackageInput) {
    return servicePackage
      ? write(({ packages }) => packages.updatePackage(servicePackage.id, input))
      : write(({ packages }) => packages.createPackage(input));
  }

  return (
    <FormScreen
      title={title}
      form={form}
      onSave={savePackage}
      renderHeaderAction={(closeScreen) =>
        servicePackage && (
          <DeleteButton
            label="Delete package"
            onPress={() => deletePackage(servicePackage.id, closeScreen)}
          />
        )
      }
    >
      <FormTextField control={form.control} name="name" label="Name" autoFocus={!servicePackage} />
      <FormTextField control={form.control} name="description" label="Description" kind="multiline" />
      <PackageItemsField control={form.control} />
    </FormScreen>
  );
}

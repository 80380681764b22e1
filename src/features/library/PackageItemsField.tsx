import { useState } from 'react';
import { type Control, useFieldArray, useFormState } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import type { PackageInput, Service } from '@/domain/library';
import { MAX_LINE_ITEM_COUNT } from '@/domain/limits';
import { showErrorToast } from '@/hooks/toasts';

import type { PackageFormValues } from './packageFormSchema';
import { PackageItemRow } from './PackageItemRow';
import { PackageTotalRow } from './PackageTotalRow';
import { ServicePickerSheet } from './ServicePickerSheet';

interface PackageItemsFieldProps {
  control: Control<PackageFormValues, unknown, PackageInput>;
}

export function PackageItemsField({ control }: PackageItemsFieldProps) {
  const { fields: items, append, remove } = useFieldArray({ control, name: 'items' });
  const { errors } = useFormState({ control, name: 'items' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const serviceIds = items.map(({ service }) => service.id);
  const errorMessage = errors.items?.root?.message ?? errors.items?.message;

  function toggleService(service: Service) {
    if (serviceIds.includes(service.id)) {
      remove(serviceIds.indexOf(service.id));
    } else if (items.length >= MAX_LINE_ITEM_COUNT) {
      showErrorToast(`A package holds at most ${MAX_LINE_ITEM_COUNT} services.`);
    } else {
      append({ service, quantity: '1' }, { shouldFocus: false });
    }
  }

  return (
    <Section title="Services">
      {items.length > 0 && (
        <ListGroup>
          {items.map(({ id, service }, index) => (
            <PackageItemRow
              key={id}
              control={control}
              index={index}
              service={service}
              onRemove={() => remove(index)}
            />
          ))}
          <PackageTotalRow control={control} />
        </ListGroup>
      )}
      {errorMessage ? (
        <AppText role="alert" variant="small" color="danger">
          {errorMessage}
        </AppText>
      ) : null}
      <Button label="Add services" icon="plus" variant="tinted" onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <ServicePickerSheet
          selectedIds={serviceIds}
          onToggle={toggleService}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

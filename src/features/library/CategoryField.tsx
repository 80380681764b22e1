import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { SelectRow } from '@/components/forms/SelectRow';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { type Category, type ServiceInput, UNCATEGORIZED_NAME } from '@/domain/library';

import { CategorySheet } from './CategorySheet';
import type { ServiceFormValues } from './serviceFormSchema';

interface CategoryFieldProps {
  control: Control<ServiceFormValues, unknown, ServiceInput>;
  categories: Category[];
}

export function CategoryField({ control, categories }: CategoryFieldProps) {
  // A name is unique per category, so another category clears the duplicate name error.
  const { field } = useController({ control, name: 'categoryId', rules: { deps: 'name' } });
  const [isAddingCategory, setIsAddingCategory] = useState(false);
  const options = [
    { value: null, label: UNCATEGORIZED_NAME },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
      <ListGroup>
        <SelectRow label="Category" options={options} value={field.value} onChange={field.onChange} />
        <ListRow
          title="New category"
          titleColor="accent"
          leading={<Icon name="plus" />}
          trailing={null}
          onPress={() => setIsAddingCategory(true)}
        />
      </ListGroup>
      {isAddingCategory && (
        <CategorySheet onCreated={field.onChange} onClose={() => setIsAddingCategory(false)} />
      )}
    </>
  );
}

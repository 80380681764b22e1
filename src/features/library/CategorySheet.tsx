import { z } from 'zod/v3';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { Sheet } from '@/components/sheets/Sheet';
import type { CategoryWithCount } from '@/database/library/categoryRepository';
import { nameSchema } from '@/domain/valueSchemas';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWrite } from '@/hooks/useWrite';

import { DeleteButton } from './DeleteButton';
import { createDuplicateNameHandler } from './duplicateName';
import { useLibraryDeletion } from './useLibraryDeletion';

interface CategorySheetProps {
  /** Omitted for a new category. */
  category?: CategoryWithCount;
  onCreated?: (categoryId: string) => void;
  onClose: () => void;
}

const categoryFormSchema = z.object({ name: nameSchema });

export function CategorySheet({ category, onCreated, onClose }: CategorySheetProps) {
  const write = useWrite();
  const { deleteCategory } = useLibraryDeletion();
  const form = useSchemaForm(categoryFormSchema, { name: category?.name ?? '' });

  async function saveCategory({ name }: { name: string }) {
    const result = await write(
      async ({ categories }) => {
        if (category) {
          await categories.renameCategory(category.id, name);
        } else {
          const { id } = await categories.createCategory(name);
          onCreated?.(id);
        }
      },
      { handleError: createDuplicateNameHandler(form.setError) },
    );
    if (result.isSuccess) {
      onClose();
    }
  }

  return (
    <Sheet
      title={category ? 'Edit category' : 'New category'}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      headerAction={
        category && <DeleteButton label="Delete category" onPress={() => deleteCategory(category, onClose)} />
      }
      footer={<Button label="Save category" onPress={() => form.handleSubmit(saveCategory)()} />}
    >
      <FormTextField control={form.control} name="name" label="Category name" autoFocus={!category} isLast />
    </Sheet>
  );
}

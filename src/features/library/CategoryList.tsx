import { useState } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { CategoryWithCount } from '@/database/library/categoryRepository';
import type { Repositories } from '@/database/openRepositories';
import { formatCount } from '@/domain/formatting';
import { ReadList } from '@/features/common/ReadList';
import { useRead } from '@/hooks/useRead';

import { CategorySheet } from './CategorySheet';

const readCategories = ({ categories }: Repositories) => categories.listCategories();

export function CategoryList() {
  const categoriesRead = useRead(readCategories);
  const [editedCategory, setEditedCategory] = useState<CategoryWithCount>();

  return (
    <>
      <ReadList
        read={categoriesRead}
        renderItem={(category) => (
          <ListRow
            title={category.name}
            subtitle={formatCount(category.serviceCount, 'service')}
            leading={<IconTile icon="folder" />}
            onPress={() => setEditedCategory(category)}
          />
        )}
      />
      {editedCategory && (
        <CategorySheet category={editedCategory} onClose={() => setEditedCategory(undefined)} />
      )}
    </>
  );
}

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import type { Repositories } from '@/database/openRepositories';
import { UNCATEGORIZED_NAME } from '@/domain/library';
import { useRead } from '@/hooks/useRead';

import type { LibraryFilter } from './useLibraryEntries';

interface LibraryFilterChipsProps {
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}

/** Returns the categories that have services, Uncategorized included. */
async function readUsedCategories({ categories, services }: Repositories) {
  const usedCategories = (await categories.listCategories()).filter(({ serviceCount }) => serviceCount > 0);
  const uncategorizedPage = await services.listServices({ categoryId: null }, { cursor: null, limit: 1 });
  return uncategorizedPage.items.length > 0
    ? [...usedCategories, { id: null, name: UNCATEGORIZED_NAME }]
    : usedCategories;
}

export function LibraryFilterChips({ filter, onChange }: LibraryFilterChipsProps) {
  const { data: categories = [] } = useRead(readUsedCategories);
  return (
    <ChipRow>
      <Chip label="All" isSelected={filter === 'all'} onPress={() => onChange('all')} />
      <Chip label="Packages" isSelected={filter === 'packages'} onPress={() => onChange('packages')} />
      {categories.map(({ id, name }) => (
        <Chip
          key={String(id)}
          label={name}
          isSelected={typeof filter === 'object' && filter.categoryId === id}
          onPress={() => onChange({ categoryId: id })}
        />
      ))}
    </ChipRow>
  );
}

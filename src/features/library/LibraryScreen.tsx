import { useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ScreenToolbar } from '@/components/layout/ScreenToolbar';
import { ReadFallback } from '@/components/ReadFallback';
import { SegmentedControl } from '@/components/SegmentedControl';
import { formatServiceCsv } from '@/csv/csvExport';
import type { Repositories } from '@/database/openRepositories';
import { CsvMenuButton } from '@/features/common/CsvMenuButton';
import { EmptyListState } from '@/features/common/EmptyListState';
import { useRead } from '@/hooks/useRead';
import { useStackNavigation } from '@/navigation/routes';

import { CategoryList } from './CategoryList';
import { CategorySheet } from './CategorySheet';
import { type LibrarySection, SECTION_EMPTY_STATES, SECTION_OPTIONS } from './librarySections';
import { PackageList } from './PackageList';
import { ServiceList } from './ServiceList';

const SECTION_LISTS = { services: ServiceList, packages: PackageList, categories: CategoryList };

async function readHasRecords({ services, packages, categories }: Repositories) {
  return {
    services: await services.hasServices(),
    packages: await packages.hasPackages(),
    categories: (await categories.listCategories()).length > 0,
  };
}

const readServiceCsv = async ({ services }: Repositories) =>
  formatServiceCsv(await services.listAllServices());

export function LibraryScreen() {
  const navigation = useStackNavigation();
  const hasRecordsRead = useRead(readHasRecords);
  const [section, setSection] = useState<LibrarySection>('services');
  const [isAddingCategory, setIsAddingCategory] = useState(false);

  const hasRecords = hasRecordsRead.data?.[section];
  const SectionList = SECTION_LISTS[section];
  const createAction = {
    services: { label: 'New service', onPress: () => navigation.navigate('ServiceEditor') },
    packages: { label: 'New package', onPress: () => navigation.navigate('PackageEditor') },
    categories: { label: 'New category', onPress: () => setIsAddingCategory(true) },
  }[section];

  return (
    <Screen
      title="Library"
      headerAction={
        <CsvMenuButton
          recordType="services"
          readCsvText={hasRecordsRead.data?.services ? readServiceCsv : null}
        />
      }
      floatingAction={hasRecords ? createAction : undefined}
    >
      <ScreenToolbar>
        <SegmentedControl
          accessibilityLabel="Library section"
          options={SECTION_OPTIONS}
          value={section}
          onChange={setSection}
        />
      </ScreenToolbar>
      {hasRecords ? (
        <SectionList />
      ) : (
        <ScreenScrollView>
          {hasRecords === undefined ? (
            <ReadFallback read={hasRecordsRead} />
          ) : (
            <EmptyListState {...SECTION_EMPTY_STATES[section]} createAction={createAction} />
          )}
        </ScreenScrollView>
      )}
      {isAddingCategory && <CategorySheet onClose={() => setIsAddingCategory(false)} />}
    </Screen>
  );
}

import { useCallback, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ScreenToolbar } from '@/components/layout/ScreenToolbar';
import { SearchField } from '@/components/SearchField';
import type { Repositories } from '@/database/openRepositories';
import { ReadList } from '@/features/common/ReadList';
import { useRead } from '@/hooks/useRead';
import { useStackNavigation } from '@/navigation/routes';

import { PackageRow } from './PackageRow';

export function PackageList() {
  const navigation = useStackNavigation();
  const [searchText, setSearchText] = useState('');
  const packagesRead = useRead(
    useCallback(({ packages }: Repositories) => packages.listPackages({ searchText }), [searchText]),
  );

  return (
    <>
      <ScreenToolbar>
        <SearchField
          accessibilityLabel="Search packages"
          placeholder="Search packages"
          onChangeText={setSearchText}
        />
      </ScreenToolbar>
      <ReadList
        read={packagesRead}
        scrollResetKey={searchText}
        renderItem={(servicePackage) => (
          <PackageRow
            servicePackage={servicePackage}
            onPress={() => navigation.navigate('PackageEditor', { packageId: servicePackage.id })}
          />
        )}
        emptyState={<EmptyState icon="search" title="No matching packages" message="Try another word." />}
      />
    </>
  );
}

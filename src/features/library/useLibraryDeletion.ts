import { usePrompt } from '@/components/sheets/promptContext';
import type { CategoryWithCount } from '@/database/library/categoryRepository';
import type { Repositories } from '@/database/openRepositories';
import { formatCount } from '@/domain/formatting';
import { UNCATEGORIZED_NAME } from '@/domain/library';
import { useDataStore } from '@/hooks/dataStore';
import { showErrorToast, showSuccessToast } from '@/hooks/toasts';
import { useWrite } from '@/hooks/useWrite';

const FAILURE_MESSAGE = 'Couldn’t delete. Nothing was changed, so please try again.';

function describeServiceDeletion(packageNames: string[]): string {
  const quoteNote = 'Quotes that already use it won’t change.';
  if (packageNames.length === 0) {
    return quoteNote;
  }
  const nameList = packageNames.map((name) => `“${name}”`).join(', ');
  const noun = packageNames.length === 1 ? 'package' : 'packages';
  return `It will also be removed from the ${noun} ${nameList}. ${quoteNote}`;
}

function describeCategoryDeletion({ name, serviceCount }: CategoryWithCount): string {
  if (serviceCount === 0) {
    return 'It has no services.';
  }
  return `Its ${formatCount(serviceCount, 'service')} will move to ${UNCATEGORIZED_NAME}. A name that is already taken there gets “(${name})” added.`;
}

/** Each function asks first, says what else the deletion affects, and calls `onDeleted` on success. */
export function useLibraryDeletion() {
  const write = useWrite();
  const { repositories } = useDataStore();
  const { askConfirmation } = usePrompt();

  async function confirmAndDelete(
    entityName: 'Service' | 'Package' | 'Category',
    message: string,
    deleteRecord: (repositories: Repositories) => Promise<void>,
    onDeleted: () => void,
  ) {
    const title = `Delete this ${entityName.toLowerCase()}?`;
    const isConfirmed = await askConfirmation({
      title,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await write(deleteRecord, { failureMessage: FAILURE_MESSAGE })).isSuccess) {
      onDeleted();
      showSuccessToast(`${entityName} deleted`);
    }
  }

  function deleteService(serviceId: string, onDeleted: () => void) {
    return repositories.services.listPackageNamesUsingService(serviceId).then(
      (packageNames) =>
        confirmAndDelete(
          'Service',
          describeServiceDeletion(packageNames),
          ({ services }) => services.deleteService(serviceId),
          onDeleted,
        ),
      () => showErrorToast(FAILURE_MESSAGE),
    );
  }

  function deletePackage(packageId: string, onDeleted: () => void) {
    return confirmAndDelete(
      'Package',
      'Its services stay in your library, and quotes that already use it won’t change.',
      ({ packages }) => packages.deletePackage(packageId),
      onDeleted,
    );
  }

  function deleteCategory(category: CategoryWithCount, onDeleted: () => void) {
    return confirmAndDelete(
      'Category',
      describeCategoryDeletion(category),
      ({ categories }) => categories.deleteCategory(category.id),
      onDeleted,
    );
  }

  return { deleteService, deletePackage, deleteCategory };
}

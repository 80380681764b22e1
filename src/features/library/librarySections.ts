import type { ComponentProps } from 'react';

import type { Option } from '@/components/Option';
import type { EmptyListState } from '@/features/common/EmptyListState';

export type LibrarySection = 'services' | 'packages' | 'categories';

export const SECTION_OPTIONS: Option<LibrarySection>[] = [
  { value: 'services', label: 'Services' },
  { value: 'packages', label: 'Packages' },
  { value: 'categories', label: 'Categories' },
];

export const SECTION_EMPTY_STATES: Record<
  LibrarySection,
  Omit<ComponentProps<typeof EmptyListState>, 'createAction'>
> = {
  services: {
    icon: 'layers',
    title: 'No services yet',
    message: 'Save the work you quote often, and add it to a quote with one tap.',
    recordType: 'services',
  },
  packages: {
    icon: 'package',
    title: 'No packages yet',
    message: 'Bundle services that go together, and add them all at once.',
  },
  categories: {
    icon: 'folder',
    title: 'No categories yet',
    message: 'Group your services, such as Labor and Materials, to find them faster.',
  },
};

import type { IconName } from '@/components/Icon';
import type { ClientFilter } from '@/database/clientRepository';

export const CLIENT_FILTERS: ClientFilter[] = ['all', 'favorites', 'open', 'archived'];

interface ClientFilterContent {
  label: string;
  /** Above the clients that are not favorites. */
  sectionTitle: string;
  emptyState: { icon: IconName; title: string; message: string };
}

export const CLIENT_FILTER_CONTENT: Record<ClientFilter, ClientFilterContent> = {
  all: {
    label: 'All',
    sectionTitle: 'All clients',
    emptyState: {
      icon: 'archive',
      title: 'Every client is archived',
      message: 'Choose Archived to see them, or add a new client.',
    },
  },
  favorites: {
    label: 'Favorites',
    sectionTitle: 'Favorites',
    emptyState: {
      icon: 'star',
      title: 'No favorites yet',
      message: 'Tap the star beside a client to keep them at the top.',
    },
  },
  open: {
    label: 'Has open quotes',
    sectionTitle: 'With open quotes',
    emptyState: {
      icon: 'file-text',
      title: 'No open quotes',
      message: 'Clients with a draft or a sent quote appear here.',
    },
  },
  archived: {
    label: 'Archived',
    sectionTitle: 'Archived',
    emptyState: {
      icon: 'archive',
      title: 'No archived clients',
      message: 'Archive a client to hide them and keep their quotes.',
    },
  },
};

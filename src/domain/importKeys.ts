import type { ClientInput } from './client';
import { UNCATEGORIZED_NAME } from './library';
import { createNameKey } from './textKeys';

// An imported row is already present when its key equals the key of a stored record.

export function createClientImportKey(
  client: Pick<ClientInput, 'company' | 'contactName' | 'email'>,
): string {
  return JSON.stringify([client.company, client.contactName, client.email].map(createNameKey));
}

/** An empty `categoryName` and UNCATEGORIZED_NAME both mean that the service has no category. */
export function createServiceImportKey(service: { name: string; categoryName: string }): string {
  const categoryName = service.categoryName.trim() || UNCATEGORIZED_NAME;
  return JSON.stringify([service.name, categoryName].map(createNameKey));
}

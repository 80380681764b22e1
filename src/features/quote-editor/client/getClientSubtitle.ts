import type { Client } from '@/domain/client';

/** Returns the first detail that tells clients of the same name apart. */
export function getClientSubtitle({ company, contactName, email, phone }: Client): string {
  return (company && contactName) || email || phone;
}

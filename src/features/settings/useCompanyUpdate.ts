import type { Company } from '@/domain/company';
import { useWrite } from '@/hooks/useWrite';

/** Returns a function that saves the given fields of the company, and leaves the others as they are. */
export function useCompanyUpdate() {
  const write = useWrite();
  return (changes: Partial<Omit<Company, 'logoPath'>>) =>
    write(({ company }) => company.updateCompany(changes));
}

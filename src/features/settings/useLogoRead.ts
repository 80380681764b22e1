import type { Repositories } from '@/database/openRepositories';
import { useRead } from '@/hooks/useRead';

const readLogo = ({ company }: Repositories) => company.getLogoBase64();

/** Reads the logo apart from the company, so that an unreadable file blocks no form. */
export function useLogoRead() {
  return useRead(readLogo);
}

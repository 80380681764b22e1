import type { Operation, Session } from './Database';
import type { RepositoryContext } from './RepositoryContext';
import { company } from './schema';

async function selectLogoPath(session: Session): Promise<string | null> {
  const [row] = await session.select({ logoPath: company.logoPath }).from(company);
  return row?.logoPath ?? null;
}

/** Reads the file inside `session`, so that a concurrent logo change cannot delete it first. */
export async function readLogo(context: RepositoryContext, session: Session): Promise<string | null> {
  const logoPath = await selectLogoPath(session);
  return logoPath === null ? null : context.files.readDocument(logoPath);
}

/** A leftover file only takes up space, so a failed deletion does not fail the operation. */
async function deleteUnusedLogo(context: RepositoryContext, logoPath: string | null): Promise<void> {
  if (logoPath === null) return;
  await context.files
    .deleteDocument(logoPath)
    .catch((error: unknown) => console.warn(`Deleting logoPath ${logoPath} failed`, error));
}

/**
 * Runs `operation` in a transaction and makes the PNG base64 that it returns the logo; null removes it.
 * The new file is written before the commit and the old one deleted after it, so a failure changes nothing.
 */
export async function runLogoChange(
  context: RepositoryContext,
  operation: Operation<string | null>,
): Promise<void> {
  // The name is always generated here, never taken from a backup, so it cannot leave the directory.
  const newLogoPath = `logo-${context.ids.createId()}.png`;
  let unusedLogoPath: string | null = newLogoPath;
  try {
    unusedLogoPath = await context.runTransaction(async (session) => {
      const previousLogoPath = await selectLogoPath(session);
      const logoBase64 = await operation(session);
      if (logoBase64 !== null) await context.files.writeDocument(newLogoPath, logoBase64);
      await session.update(company).set({ logoPath: logoBase64 === null ? null : newLogoPath });
      return previousLogoPath;
    });
  } finally {
    await deleteUnusedLogo(context, unusedLogoPath);
  }
}

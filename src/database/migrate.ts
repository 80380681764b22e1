import type { Company } from '@/domain/company';
import { RuleError } from '@/domain/RuleError';

import { insertRows } from './batches';
import type { Database } from './Database';
import migrations from './migrations/bundle.json';
import { backupState, company } from './schema';

/**
 * Applies the migrations after `PRAGMA user_version` in one transaction, so that a failure leaves
 * the file as it was. A new database also gets `defaultCompany`.
 */
export async function migrateDatabase(database: Database, defaultCompany: Company): Promise<void> {
  const rows = await database.runQuery((session) => session.executeSql('PRAGMA user_version', []));
  const schemaVersion = Number(rows[0]?.[0]);
  if (schemaVersion === migrations.length) return;
  if (schemaVersion > migrations.length) {
    throw new RuleError(
      `Database user_version ${schemaVersion} is above the supported ${migrations.length}`,
      'Your data was saved by a newer version of Quotefold. Update the app to open it. Nothing was changed.',
    );
  }

  try {
    await database.runTransaction(async (session) => {
      for (const statement of migrations.slice(schemaVersion).flat()) {
        await session.executeSql(statement, []);
      }
      if (schemaVersion === 0) {
        await insertRows(session, company, [defaultCompany]);
        await insertRows(session, backupState, [{}]);
      }
      await session.executeSql(`PRAGMA user_version = ${migrations.length}`, []);
    });
  } catch (error) {
    throw new RuleError(
      `Migration from user_version ${schemaVersion} failed: ${String(error)}`,
      'Your data could not be prepared for this version of Quotefold. Check that the device has free storage. Nothing was changed.',
    );
  }
}

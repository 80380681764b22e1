/** True if `sql` changes rows or the schema. */
export function isWriteStatement(sql: string): boolean {
  return /^\s*(insert|update|delete|replace|create|alter|drop)\b/i.test(sql);
}

/** Returns whether a transaction is open after `sql` succeeds. Savepoints leave the state unchanged. */
export function getNextTransactionState(sql: string, isInTransaction: boolean): boolean {
  if (/^\s*begin\b/i.test(sql)) return true;
  if (/^\s*(commit|rollback)\s*;?\s*$/i.test(sql)) return false;
  return isInTransaction;
}

import { shareAsync } from 'expo-sharing';

import { RuleError } from '@/domain/RuleError';

import type { SharingService } from '../sharing';
import { hasErrorCode } from './hasErrorCode';

/**
 * The share sheet is modal once it has appeared. A request that arrives later than this therefore means that
 * the previous sheet closed without settling its promise.
 */
const GUARD_TIMEOUT_MILLISECONDS = 5000;

export function createExpoSharing(): SharingService {
  let pendingShare: { startTime: number } | null = null;

  return {
    async shareFile({ uri, mimeType, dialogTitle }) {
      if (pendingShare && performance.now() - pendingShare.startTime < GUARD_TIMEOUT_MILLISECONDS) {
        throw new RuleError(
          `Refused to share ${uri} while another share is pending`,
          'The share sheet is already opening. Try again in a moment.',
        );
      }

      const share = { startTime: performance.now() };
      pendingShare = share;
      try {
        await shareAsync(uri, { mimeType, dialogTitle });
      } catch (error) {
        if (!hasErrorCode(error, 'ERR_SHARING_IN_PROGRESS')) throw error;
        // Android lost the result of an earlier share, and its module refuses all others until a restart.
        throw new RuleError(
          `The native module refused to share ${uri} while another share is pending`,
          'An earlier share did not finish. Close Quotefold, open it again and share once more.',
        );
      } finally {
        if (pendingShare === share) pendingShare = null;
      }
    },
  };
}

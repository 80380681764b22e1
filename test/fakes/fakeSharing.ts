import type { ShareRequest, SharingService } from '@/device/sharing';

export interface FakeSharing extends SharingService {
  requests: ShareRequest[];
  /** With `pending`, the share sheet stays open until `closeShareSheet`. */
  outcome: 'closed' | 'failed' | 'pending';
  closeShareSheet(): void;
}

export function createFakeSharing(): FakeSharing {
  let resolvePendingShare: (() => void) | undefined;

  const sharing: FakeSharing = {
    requests: [],
    outcome: 'closed',
    closeShareSheet: () => resolvePendingShare?.(),

    async shareFile(request) {
      sharing.requests.push(request);
      if (sharing.outcome === 'failed') throw new Error(`Sharing failed for ${request.uri}`);
      if (sharing.outcome === 'pending') {
        await new Promise<void>((resolve) => {
          resolvePendingShare = resolve;
        });
      }
    },
  };
  return sharing;
}

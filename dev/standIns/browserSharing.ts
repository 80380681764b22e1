import type { SharingService } from '@/device/sharing';

import { getExportedFile } from './exportedFiles';

/** Downloads the file in place of a share sheet. */
export const browserSharing: SharingService = {
  async shareFile({ uri }) {
    const file = getExportedFile(uri);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};

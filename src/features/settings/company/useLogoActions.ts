import { useCallback, useEffect, useState } from 'react';

import { usePrompt } from '@/components/sheets/promptContext';
import { showErrorToast } from '@/hooks/toasts';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useWrite } from '@/hooks/useWrite';

const UNUSABLE_IMAGE_MESSAGE = 'Couldn’t use that image. Choose a PNG or JPEG.';

/** A logo change is saved at once, apart from the form around it. */
export function useLogoActions() {
  const { photos, links } = useDeviceServices();
  const { askConfirmation } = usePrompt();
  const write = useWrite();
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  const saveLogo = useCallback(
    (pngBase64: string | null) =>
      write(({ company }) => company.setLogo(pngBase64), {
        failureMessage: 'Couldn’t change your logo. Please try again.',
      }),
    [write],
  );

  useEffect(() => {
    photos.takePendingLogo().then(
      (pngBase64) => (pngBase64 === null ? undefined : saveLogo(pngBase64)),
      () => showErrorToast(UNUSABLE_IMAGE_MESSAGE),
    );
  }, [photos, saveLogo]);

  async function chooseLogo() {
    try {
      const result = await photos.pickLogo();
      setIsAccessDenied(result.status === 'denied');
      if (result.status === 'picked') {
        await saveLogo(result.pngBase64);
      }
    } catch {
      showErrorToast(UNUSABLE_IMAGE_MESSAGE);
    }
  }

  async function removeLogo() {
    const isConfirmed = await askConfirmation({
      title: 'Remove your logo?',
      message: 'Your quotes will show your company name instead.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveLogo(null);
    }
  }

  function openSystemSettings() {
    links
      .openSettings()
      .catch(() => showErrorToast('Couldn’t open Settings. Open it from your home screen.'));
  }

  return { isAccessDenied, chooseLogo, removeLogo, openSystemSettings };
}

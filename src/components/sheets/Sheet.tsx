import { Portal } from '@gorhom/portal';
import { useContext, useEffect, useId } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useConfirmDiscard } from './promptContext';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetOverlay } from './SheetOverlay';
import { RegisterSheetContext } from './sheetStack';

interface SheetProps extends SheetContentProps {
  /** Dismissing then asks before `onClose` is called. */
  hasUnsavedChanges?: boolean;
}

/**
 * A bottom sheet that is open while it is mounted. Its children render in SheetHost, so they see only
 * the contexts above that: no navigation and no FormProvider.
 */
export function Sheet({ hasUnsavedChanges = false, onClose, ...contentProps }: SheetProps) {
  const sheetId = useId();
  const registerSheet = useContext(RegisterSheetContext);
  const confirmDiscard = useConfirmDiscard();

  useEffect(() => {
    void KeyboardController.dismiss();
    return registerSheet?.(sheetId);
  }, [registerSheet, sheetId]);

  async function dismissSheet() {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Portal>
      <SheetOverlay
        key={sheetId}
        sheetId={sheetId}
        title={contentProps.title}
        canSwipeDown={!hasUnsavedChanges}
        onDismiss={dismissSheet}
      >
        <SheetContent {...contentProps} onClose={dismissSheet} />
      </SheetOverlay>
    </Portal>
  );
}

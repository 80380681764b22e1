import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { useIsKeyboardCrowding } from '@/components/layout/useIsKeyboardCrowding';
import { MAX_BAR_FONT_SCALE } from '@/theme/fontScale';

import { TotalsPanel } from './pricing/TotalsPanel';
import { SessionNotice } from './SessionNotice';

interface EditorFooterProps {
  onSave: (options: { startSharing: boolean }) => Promise<void>;
}

/** With less height than this above the keyboard, the totals would leave no room for the focused field. */
const MIN_HEIGHT_FOR_TOTALS = 480;

/** The window width, divided by the bar's text scale, below which full-size buttons would stack. */
const MIN_FULL_SIZE_WIDTH = 295;

export function EditorFooter({ onSave }: EditorFooterProps) {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / Math.min(fontScale, MAX_BAR_FONT_SCALE) < MIN_FULL_SIZE_WIDTH;
  const hidesTotals = useIsKeyboardCrowding(MIN_HEIGHT_FOR_TOTALS);

  return (
    <>
      {!hidesTotals && <SessionNotice />}
      {!hidesTotals && <TotalsPanel />}
      <ButtonRow>
        <Button
          label="Save draft"
          variant="tinted"
          isCompact={isCompact}
          onPress={() => onSave({ startSharing: false })}
        />
        <Button
          label="Save & share"
          icon={isCompact ? undefined : 'share'}
          isCompact={isCompact}
          onPress={() => onSave({ startSharing: true })}
        />
      </ButtonRow>
    </>
  );
}

import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';

import { TotalsPanel } from './pricing/TotalsPanel';
import { SessionNotice } from './SessionNotice';

interface EditorFooterProps {
  onSave: (options: { startSharing: boolean }) => Promise<void>;
}

/** With less height than this above the keyboard, the totals would leave no room for the focused field. */
const MIN_HEIGHT_FOR_TOTALS = 480;

export function EditorFooter({ onSave }: EditorFooterProps) {
  const { height } = useWindowDimensions();
  const hidesTotals = useKeyboardState(
    (keyboard) => keyboard.isVisible && height - keyboard.height < MIN_HEIGHT_FOR_TOTALS,
  );

  return (
    <>
      {!hidesTotals && <SessionNotice />}
      {!hidesTotals && <TotalsPanel />}
      <ButtonRow>
        <Button label="Save draft" variant="tinted" onPress={() => onSave({ startSharing: false })} />
        <Button label="Save & share" icon="share" onPress={() => onSave({ startSharing: true })} />
      </ButtonRow>
    </>
  );
}

import { PortalHost, PortalProvider } from '@gorhom/portal';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DoubleTapShield } from '../DoubleTapShield';
import { RegisterSheetContext, TopSheetIdContext } from './sheetStack';

interface SheetHostProps {
  children: ReactNode;
}

const NO_SHEETS_YET: string[] = [];

/** Renders open sheets above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: SheetHostProps) {
  const [sheetIds, setSheetIds] = useState(NO_SHEETS_YET);

  const registerSheet = useCallback((sheetId: string) => {
    setSheetIds((currentIds) => [...currentIds, sheetId]);
    return () => setSheetIds((currentIds) => currentIds.filter((id) => id !== sheetId));
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <TopSheetIdContext value={sheetIds.at(-1)}>
        <PortalProvider shouldAddRootHost={false}>
          <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.content}>
            {children}
          </View>
          <View collapsable={false} style={styles.sheetLayer}>
            <PortalHost name="root" />
            {sheetIds !== NO_SHEETS_YET && <DoubleTapShield key={sheetIds.join()} />}
          </View>
        </PortalProvider>
      </TopSheetIdContext>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  sheetLayer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

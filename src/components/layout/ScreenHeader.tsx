import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_TITLE_FONT_SCALE } from '@/theme/fontScale';
import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
  edgeInset: number;
}

export function ScreenHeader({ title, onBack, action, edgeInset }: ScreenHeaderProps) {
  return (
    <View style={[styles.header, { paddingHorizontal: edgeInset + spacing.xs }]}>
      <View style={styles.side}>
        {onBack && <IconButton icon="chevron-left" size={26} label="Back" onPress={onBack} />}
      </View>
      <View style={styles.title}>
        {title !== '' && (
          <AppText
            role="heading"
            variant="header"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.actionSide]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center' },
  side: { minWidth: 56, flexDirection: 'row' },
  actionSide: { justifyContent: 'flex-end' },
  title: { flex: 1 },
});

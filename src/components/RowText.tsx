import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { AppText } from './AppText';

interface RowTextProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
}

/** A row's title over its subtitle. A title alone is in regular weight. */
export function RowText({ title, subtitle, titleColor }: RowTextProps) {
  return (
    <View style={styles.column}>
      <AppText weight={subtitle === undefined ? 'regular' : 'semibold'} color={titleColor} numberOfLines={2}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="small" color="secondaryText" numberOfLines={2}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});

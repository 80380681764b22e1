import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowPressable, rowStyles } from './RowPressable';
import { RowText } from './RowText';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** The current value, shown at the end of the row. */
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null leaves that end empty. */
  trailing?: ReactNode;
  /** Defaults to the title, subtitle and value, joined by commas. */
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  value,
  leading,
  trailing,
  accessibilityLabel,
  onPress,
}: ListRowProps) {
  const showsChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <>
      {leading}
      <RowText title={title} subtitle={subtitle} titleColor={titleColor} />
      {value ? (
        <AppText variant="small" color="secondaryText" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {showsChevron && <Icon name="chevron-right" size={18} color="inputBorder" />}
    </>
  );

  if (!onPress) {
    return <View style={rowStyles.row}>{content}</View>;
  }
  return (
    <RowPressable
      aria-label={accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
    >
      {content}
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '55%' },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasRoomForDecoration } from '@/theme/fontScale';
import type { ColorName } from '@/theme/tokens';

import { Icon } from './Icon';
import { RowBody } from './RowBody';
import { RowPressable, rowStyles } from './RowPressable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** The current value, shown at the end of the row. */
  value?: string;
  /** A decoration, which is omitted where large text needs its room. */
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
  const showsLeading = useHasRoomForDecoration();
  const showsChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <>
      {showsLeading && leading}
      <RowBody title={title} subtitle={subtitle} titleColor={titleColor} value={value} trailing={trailing} />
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

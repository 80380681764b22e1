import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { AppText } from '@/components/AppText';
import { spacing } from '@/theme/tokens';

interface AmountRowProps {
  label: string;
  amount: string;
}

const TEXT_PROPS = { variant: 'caption', color: 'secondaryText' } as const;

export function AmountRow({ label, amount }: AmountRowProps) {
  return (
    <View accessible role="group" aria-label={`${label}, ${amount}`} style={styles.row}>
      <AppText {...TEXT_PROPS} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <AmountText {...TEXT_PROPS}>{amount}</AmountText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  label: { flexShrink: 1 },
});

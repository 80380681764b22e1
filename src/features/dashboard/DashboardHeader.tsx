import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useFontScale } from '@/theme/fontScale';
import { spacing } from '@/theme/tokens';

interface DashboardHeaderProps {
  companyName: string;
  children: ReactNode;
}

/** At the default text size. With less room, `children` wrap below the name. */
const MIN_IDENTITY_WIDTH = 160;

function getGreeting(hour: number): string {
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function DashboardHeader({ companyName, children }: DashboardHeaderProps) {
  const { clock } = useDeviceServices();
  const fontScale = useFontScale();
  return (
    <View style={styles.header}>
      <View style={[styles.identity, { flexBasis: MIN_IDENTITY_WIDTH * fontScale }]}>
        {companyName ? <Avatar name={companyName} /> : <IconTile icon="file-text" isRound />}
        <View style={styles.names}>
          <AppText variant="caption" color="secondaryText">
            {getGreeting(clock.getNow().getHours())}
          </AppText>
          <AppText role="heading" variant="header" weight="bold" numberOfLines={1}>
            {companyName || 'Quotefold'}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  identity: {
    // Far larger than the month picker's, which then grows only when it wraps onto a row of its own.
    flexGrow: 1000,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  names: { flex: 1 },
});

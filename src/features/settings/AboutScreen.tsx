import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Section } from '@/components/Section';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import type { StackScreenProps } from '@/navigation/routes';
import { radii, spacing } from '@/theme/tokens';

export function AboutScreen({ navigation }: StackScreenProps<'About'>) {
  const { appVersion } = useDeviceServices();
  return (
    <Screen title="About" onBack={navigation.goBack}>
      <ScreenScrollView>
        <View style={styles.identity}>
          <Image
            accessibilityLabel=""
            source={require('../../../assets/images/icon.png')}
            style={styles.appIcon}
          />
          <AppText variant="metric" style={styles.name}>
            Quotefold
          </AppText>
          <AppText color="secondaryText">Version {appVersion}</AppText>
        </View>
        <Section title="Privacy">
          <Card isPadded>
            <AppText weight="semibold">Your data stays on this device</AppText>
            <AppText color="secondaryText">
              Quotefold has no account, ads or tracking, and collects nothing. It works without the internet.
            </AppText>
            <AppText color="secondaryText">
              Data leaves only in the files that you share, save or print. It is also left out of iCloud and
              Android cloud backups, so keep a backup file of your own.
            </AppText>
          </Card>
        </Section>
        <Section title="Credits">
          <Card isPadded>
            <AppText variant="small" color="secondaryText">
              Inter typeface by the Inter Project Authors, under the SIL Open Font License 1.1.
            </AppText>
            <AppText variant="small" color="secondaryText">
              Feather icons by Cole Bemis, under the MIT License.
            </AppText>
          </Card>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.lg },
  appIcon: { width: 72, height: 72, borderRadius: radii.card },
  name: { marginTop: spacing.md },
});

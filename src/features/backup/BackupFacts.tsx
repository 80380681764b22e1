import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Section } from '@/components/Section';
import { spacing } from '@/theme/tokens';

const FACTS: { icon: IconName; text: string }[] = [
  { icon: 'file-text', text: 'One file holds your quotes, clients, library, settings and logo.' },
  { icon: 'smartphone', text: 'Nothing is kept online, so a backup file is the way to move to a new phone.' },
  { icon: 'lock', text: 'Anyone who has the file can read it. Keep it somewhere private, off this device.' },
];

export function BackupFacts() {
  return (
    <Section title="About backups">
      <Card isPadded>
        {FACTS.map(({ icon, text }) => (
          <View key={icon} style={styles.row}>
            <Icon name={icon} />
            <AppText variant="small" color="secondaryText" style={styles.text}>
              {text}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { spacing } from '@/theme/tokens';

interface TokenChipsProps {
  onInsert: (token: string) => void;
}

const TOKENS = [
  { token: '{YYYY}', name: 'Year' },
  { token: '{YY}', name: 'Short year' },
  { token: '{MM}', name: 'Month' },
  { token: '{SEQ:4}', name: 'Counter' },
];

export function TokenChips({ onInsert }: TokenChipsProps) {
  return (
    <View>
      <FieldLabel label="Tap to insert" />
      <View style={styles.chips}>
        {TOKENS.map(({ token, name }) => (
          <Chip
            key={token}
            label={`${name} ${token}`}
            accessibilityLabel={`Insert ${name} ${token}`}
            onPress={() => onInsert(token)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

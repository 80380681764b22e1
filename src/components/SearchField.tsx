import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MaxFontScaleContext } from '@/theme/fontScale';
import { radii, sizes, spacing, textVariants } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  accessibilityLabel: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

/** Holds its own text, so that a slow parent never drops a character. Change its `key` to clear it. */
export function SearchField({ accessibilityLabel, placeholder, onChangeText }: SearchFieldProps) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const [text, setText] = useState('');

  function changeText(nextText: string) {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon name="search" size={18} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={accessibilityLabel}
        value={text}
        onChangeText={changeText}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.input, { color: colors.text }]}
      />
      {text !== '' && (
        <IconButton
          icon="x"
          size={18}
          color="secondaryText"
          label="Clear search"
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
});

import { type Ref, useContext, useEffect, useRef, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { radii, sizes, spacing, textVariants } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { AppText } from '../AppText';
import { FIELD_KINDS, type FieldKind } from './fieldKinds';
import { FieldLabel } from './FieldLabel';
import { RevealFieldContext } from './FieldScrollView';

export interface TextFieldProps extends Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'placeholder' | 'autoFocus' | 'onSelectionChange'
> {
  label: string;
  /** Tells repeated fields apart. Defaults to `label`. */
  accessibilityLabel?: string;
  kind?: FieldKind;
  hint?: string;
  error?: string;
  /** A unit at the end of the input, such as "%" or "USD". */
  suffix?: string;
  /** The initial height of a multiline field, in lines. */
  lineCount?: number;
  /** The return key closes the keyboard instead of moving to the next field. */
  isLast?: boolean;
  onBlur?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

function getReturnKeyProps(kindProps: TextInputProps, isLast: boolean): TextInputProps {
  if (kindProps.multiline || kindProps.returnKeyType) {
    return {};
  }
  return isLast
    ? { returnKeyType: 'done' }
    : {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => KeyboardController.setFocusTo('next'),
      };
}

export function TextField({
  label,
  accessibilityLabel = label,
  kind = 'text',
  hint,
  error,
  suffix,
  lineCount = 2,
  isLast = false,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const revealField = useContext(RevealFieldContext);
  const containerRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const kindProps: TextInputProps = FIELD_KINDS[kind];

  useEffect(() => {
    if (isFocused) {
      revealField?.(containerRef.current);
      return () => revealField?.(null);
    }
  }, [isFocused, error, revealField]);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  const borderColor = error ? colors.danger : isFocused ? colors.accent : colors.inputBorder;
  const multilineHeight = lineCount * textVariants.body.lineHeight + 2 * spacing.md;

  return (
    <View ref={containerRef} collapsable={false} style={[styles.container, style]}>
      <FieldLabel label={label} />
      <View
        style={[styles.box, isFocused && styles.focusedBox, { borderColor, backgroundColor: colors.card }]}
      >
        <TextInput
          {...kindProps}
          {...getReturnKeyProps(kindProps, isLast)}
          {...inputProps}
          aria-label={accessibilityLabel}
          accessibilityHint={error ?? hint}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholderTextColor={colors.secondaryText}
          maxFontSizeMultiplier={2}
          style={[
            styles.input,
            { color: colors.text },
            kindProps.multiline && [styles.multiline, { minHeight: multilineHeight }],
          ]}
        />
        {suffix ? (
          <AppText aria-hidden variant="small" color="secondaryText" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
      </View>
      {error ? (
        <AppText role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="small" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  // Border plus padding is constant, so that focus moves nothing.
  box: { flexDirection: 'row', alignItems: 'center', padding: 1, borderWidth: 1, borderRadius: radii.input },
  focusedBox: { padding: 0, borderWidth: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 4,
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.sm,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
  multiline: {
    maxHeight: 240,
    paddingVertical: spacing.md - 2,
    lineHeight: textVariants.body.lineHeight,
    textAlignVertical: 'top',
  },
  suffix: { paddingRight: spacing.md - 2 },
});

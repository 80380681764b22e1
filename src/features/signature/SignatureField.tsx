import { useCallback, useContext, useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { RevealFieldContext } from '@/components/forms/FieldScrollView';
import { TextButton } from '@/components/TextButton';
import { sizes, spacing } from '@/theme/tokens';

import { SignaturePad } from './SignaturePad';
import { isPathFull } from './signaturePath';
import type { SigningLabels } from './signingLabels';
import type { SignatureForm } from './useSignatureForm';

interface SignatureFieldProps {
  form: SignatureForm;
  labels: SigningLabels;
}

export function SignatureField({ form, labels }: SignatureFieldProps) {
  const { control, getValues, setValue, getFieldState, clearErrors } = form;
  const { field, fieldState } = useController({ control, name: 'pathData' });
  const error = fieldState.error?.message ?? (isPathFull(field.value) ? labels.signatureFull : undefined);

  const revealField = useContext(RevealFieldContext);
  const containerRef = useRef<View>(null);
  useEffect(() => {
    if (fieldState.error) {
      revealField?.(containerRef.current);
      return () => revealField?.(null);
    }
  }, [fieldState.error, revealField]);

  // Unlike field.onChange, setValue does not validate the whole path at every touch event.
  const changePath = useCallback(
    (updatePath: (pathData: string) => string) => {
      setValue('pathData', updatePath(getValues('pathData')));
      if (getFieldState('pathData').invalid) clearErrors('pathData');
    },
    [getValues, setValue, getFieldState, clearErrors],
  );

  return (
    <View ref={containerRef} collapsable={false} style={styles.field}>
      <FieldLabel label={labels.signature} />
      <SignaturePad
        pathData={field.value}
        accessibilityLabel={labels.signHere}
        hasError={error !== undefined}
        onDraw={changePath}
      />
      <View style={styles.footer}>
        <AppText
          variant="small"
          role={error ? 'alert' : undefined}
          aria-live="polite"
          color={error ? 'danger' : 'secondaryText'}
          style={styles.message}
        >
          {error ?? labels.signHere}
        </AppText>
        {field.value !== '' && <TextButton label={labels.clear} onPress={() => changePath(() => '')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  message: { flex: 1 },
});

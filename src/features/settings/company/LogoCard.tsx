import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { useFontScale } from '@/theme/fontScale';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { useLogoRead } from '../useLogoRead';
import { useLogoActions } from './useLogoActions';

interface LogoCardProps {
  hasLogo: boolean;
}

/** At the default text size. With less room beside the logo, the text wraps below it. */
const MIN_TEXT_WIDTH = 120;

export function LogoCard({ hasLogo }: LogoCardProps) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const { data: logoBase64, hasFailed } = useLogoRead();
  const { isAccessDenied, chooseLogo, removeLogo, openSystemSettings } = useLogoActions();
  // Paper white in both modes, so that a dark logo with a transparent background stays visible.
  const frameColors = {
    backgroundColor: logoBase64 ? colors.paper : colors.fill,
    borderColor: colors.border,
  };

  return (
    <Card isPadded>
      <View style={styles.row}>
        <View style={[styles.frame, frameColors]}>
          {logoBase64 ? (
            <Image
              accessible
              accessibilityLabel="Your logo"
              source={{ uri: `data:image/png;base64,${logoBase64}` }}
              contentFit="contain"
              cachePolicy="none"
              style={styles.image}
            />
          ) : (
            <Icon name="image" size={28} color="secondaryText" />
          )}
        </View>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText weight="semibold">Logo</AppText>
          <AppText variant="small" color="secondaryText">
            {hasLogo ? 'Shown at the top of every quote.' : 'Without one, quotes show your company name.'}
          </AppText>
        </View>
      </View>
      <ButtonRow>
        <Button
          label={hasLogo ? 'Replace logo' : 'Add logo'}
          variant="tinted"
          isCompact
          onPress={chooseLogo}
        />
        {hasLogo && (
          <Button label="Remove logo" variant="plain" isCompact onPress={() => void removeLogo()} />
        )}
      </ButtonRow>
      {hasFailed && <Notice tone="danger" message="Couldn’t load your logo. Replace it or remove it." />}
      {isAccessDenied && (
        <>
          <Notice
            tone="warning"
            message="Quotefold can’t see your photos. In your device’s Settings, choose Photos and allow access, then add your logo."
          />
          <Button label="Open Settings" icon="settings" isCompact onPress={openSystemSettings} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  frame: {
    width: 104,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  image: { width: '100%', height: '100%' },
  text: { flexGrow: 1, flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import type { Template } from '@/domain/documentOptions';
import { DocumentPage } from '@/features/common/DocumentPage';
import { MAX_TITLE_FONT_SCALE } from '@/theme/fontScale';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { type ExampleSource, useExampleHtml } from './useExampleHtml';

interface TemplateOptionProps {
  template: Template;
  source: ExampleSource;
  isSelected: boolean;
  onPress: () => void;
}

export function TemplateOption({ template, source, isSelected, onPress }: TemplateOptionProps) {
  const { colors } = useTheme();
  const html = useExampleHtml(source, template);

  return (
    <ScalePressable
      role="radio"
      aria-label={template}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && { borderColor: colors.accent }]}>
        <DocumentPage
          html={html}
          paperSize={source.company.defaultPaperSize}
          accessibilityLabel={`${template} example`}
        />
      </View>
      <View style={styles.label}>
        {isSelected && <Icon name="check" size={16} />}
        <AppText
          variant="small"
          weight="semibold"
          color={isSelected ? 'accent' : 'secondaryText'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.name}
        >
          {template}
        </AppText>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: spacing.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.card + 4 },
  label: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});

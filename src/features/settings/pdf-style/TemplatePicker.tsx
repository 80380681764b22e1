import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/Section';
import { type Template, TEMPLATES } from '@/domain/documentOptions';
import { useStackNavigation } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

import { TemplateOption } from './TemplateOption';
import { type ExampleSource, useExampleHtml } from './useExampleHtml';

interface TemplatePickerProps {
  source: ExampleSource;
  onChange: (template: Template) => void;
}

export function TemplatePicker({ source, onChange }: TemplatePickerProps) {
  const navigation = useStackNavigation();
  const selectedTemplate = source.company.defaultTemplate;
  const html = useExampleHtml(source, selectedTemplate);

  function openFullSize() {
    navigation.navigate('DocumentPreview', { title: `${selectedTemplate} example`, html });
  }

  return (
    <Section title="Template" action={{ label: 'Full size', onPress: openFullSize }}>
      <View role="radiogroup" aria-label="Template" style={styles.options}>
        {TEMPLATES.map((template) => (
          <TemplateOption
            key={template}
            template={template}
            source={source}
            isSelected={template === selectedTemplate}
            onPress={() => onChange(template)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the pages, inside their selection rings, with the cards below.
  options: { flexDirection: 'row', gap: spacing.xs, marginHorizontal: -spacing.xs },
});

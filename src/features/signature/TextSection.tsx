import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';

interface TextSectionProps {
  title: string;
  /** An empty text renders nothing. */
  text: string;
}

export function TextSection({ title, text }: TextSectionProps) {
  if (text === '') {
    return null;
  }
  return (
    <Section title={title}>
      <Card isPadded>
        <AppText variant="small">{text}</AppText>
      </Card>
    </Section>
  );
}

import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { SelectableRow } from '@/components/SelectableRow';
import { type DecimalSeparator, formatDecimalInput } from '@/domain/decimal';
import { useFormatters } from '@/hooks/useFormatters';

interface PriceQuestionProps {
  /** One separator before three digits, such as "1,250". */
  priceText: string;
  decimalSeparator: DecimalSeparator | undefined;
  onChange: (decimalSeparator: DecimalSeparator) => void;
}

export function PriceQuestion({ priceText, decimalSeparator, onChange }: PriceQuestionProps) {
  const { decimalSeparator: deviceSeparator } = useFormatters();
  const hasComma = priceText.includes(',');
  const separatorName = hasComma ? 'comma' : 'dot';
  const answers = [
    {
      separator: hasComma ? '.' : ',',
      value: Number(priceText.replace(/[.,]/, '')),
      description: `The ${separatorName} separates thousands`,
    },
    {
      separator: hasComma ? ',' : '.',
      value: Number(priceText.replace(',', '.')),
      description: `The ${separatorName} marks decimals`,
    },
  ] as const;

  return (
    <Section title={`What does the price “${priceText}” mean?`}>
      <ListGroup>
        {answers.map(({ separator, value, description }) => (
          <SelectableRow
            key={separator}
            role="radio"
            title={formatDecimalInput(value, deviceSeparator)}
            subtitle={description}
            isChecked={separator === decimalSeparator}
            onPress={() => onChange(separator)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { CompanyBanner } from '@/features/common/CompanyBanner';

interface FirstQuotePromptProps {
  hasCompanyName: boolean;
  onCreateQuote: () => void;
}

export function FirstQuotePrompt({ hasCompanyName, onCreateQuote }: FirstQuotePromptProps) {
  return (
    <>
      {!hasCompanyName && <CompanyBanner />}
      <Card>
        <EmptyState
          icon="bar-chart-2"
          title="Send your first quote"
          message="Your monthly results will appear here."
        >
          <Button label="New quote" icon="plus" onPress={onCreateQuote} />
        </EmptyState>
      </Card>
    </>
  );
}

import type { ComponentType } from 'react';

import type { Repositories } from '@/database/openRepositories';
import type { Company } from '@/domain/company';
import { ReadGate } from '@/features/common/ReadGate';
import { useRead } from '@/hooks/useRead';
import { useStackNavigation } from '@/navigation/routes';

export interface SettingsFormProps {
  title: string;
  company: Company;
}

interface CompanyGateProps {
  title: string;
  Form: ComponentType<SettingsFormProps>;
}

const readCompany = ({ company }: Repositories) => company.getCompany();

/** Renders `Form` once the company record, which holds every setting, has loaded. */
export function CompanyGate({ title, Form }: CompanyGateProps) {
  const navigation = useStackNavigation();
  const companyRead = useRead(readCompany);
  return (
    <ReadGate read={companyRead} title={title} onBack={navigation.goBack} retainsData>
      {(company) => <Form title={title} company={company} />}
    </ReadGate>
  );
}

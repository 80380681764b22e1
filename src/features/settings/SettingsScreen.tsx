import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { CompanyBanner } from '@/features/common/CompanyBanner';
import { ReadGate } from '@/features/common/ReadGate';
import { useDeviceServices } from '@/hooks/useDeviceServices';

import { SettingsRow } from './SettingsRow';
import { useSettingsOverview } from './useSettingsOverview';

export function SettingsScreen() {
  const { appVersion } = useDeviceServices();
  const overviewRead = useSettingsOverview();

  return (
    <ReadGate read={overviewRead} title="Settings">
      {(overview) => (
        <Screen title="Settings">
          <ScreenScrollView>
            {!overview.hasCompanyName && <CompanyBanner />}
            <Section title="Your business">
              <ListGroup>
                <SettingsRow
                  icon="briefcase"
                  title="Company"
                  summary={overview.company}
                  routeName="CompanySettings"
                />
                <SettingsRow
                  icon="layout"
                  title="PDF style"
                  summary={overview.pdfStyle}
                  routeName="PdfStyleSettings"
                />
              </ListGroup>
            </Section>
            <Section title="New quotes">
              <ListGroup>
                <SettingsRow
                  icon="sliders"
                  title="Defaults"
                  summary={overview.defaults}
                  routeName="DefaultsSettings"
                />
                <SettingsRow
                  icon="hash"
                  title="Numbering"
                  summary={overview.numbering}
                  routeName="NumberingSettings"
                />
                <SettingsRow
                  icon="align-left"
                  title="Terms and conditions"
                  summary={overview.terms}
                  routeName="TermsSettings"
                />
              </ListGroup>
            </Section>
            <Section title="Your data">
              <ListGroup>
                <SettingsRow
                  icon="archive"
                  title="Backup and restore"
                  summary={overview.backup}
                  routeName="Backup"
                />
                <SettingsRow
                  icon="shield"
                  title="About"
                  summary={`Privacy · Version ${appVersion}`}
                  routeName="About"
                />
              </ListGroup>
            </Section>
          </ScreenScrollView>
        </Screen>
      )}
    </ReadGate>
  );
}

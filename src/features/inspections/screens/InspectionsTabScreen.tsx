import { useState } from 'react';
import { useMembership } from '../../../shared/infrastructure/session/useSession';
import { Screen } from '../../../shared/ui/Screen';
import { SectionTabs } from '../../../shared/ui/SectionTabs';
import { TabHeader } from '../../../shared/ui/TabHeader';
import { CompanyDefectList } from '../components/CompanyDefectList';
import { CompanyInspectionList } from '../components/CompanyInspectionList';
import { useInspectionText } from '../locales';

const SECTIONS = ['overview', 'defects'] as const;

export function InspectionsTabScreen() {
  const t = useInspectionText();
  const { company } = useMembership();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('overview');
  return (
    <Screen
      body="list"
      header={
        <>
          <TabHeader title={t('list.title')} subtitle={company.name} />
          <SectionTabs
            options={SECTIONS.map(value => ({
              value,
              label: t(`list.sections.${value}`),
            }))}
            value={section}
            onChange={setSection}
          />
        </>
      }
    >
      {section === 'overview' ? (
        <CompanyInspectionList onOpenDefects={() => setSection('defects')} />
      ) : (
        <CompanyDefectList />
      )}
    </Screen>
  );
}

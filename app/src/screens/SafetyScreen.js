import { SAFETY_SECTIONS } from '../../../rules/safety.js';
import Page from '../common/Page.js';
import Panel from '../common/Panel.js';
import ScrollingColumn from '../common/ScrollingColumn.js';
import PrivacyLink from '../components/PrivacyLink.js';
import ExitButton from '../components/safety/ExitButton.js';
import HotlineNotice from '../components/safety/HotlineNotice.js';
import SafetyCard from '../components/safety/SafetyCard.js';
import SafetySection from '../components/safety/SafetySection.js';
import { t } from '../i18n.js';

export default function SafetyScreen() {
  return (
    <Page action={<ExitButton />} title={t('common.titles.safety')}>
      <ScrollingColumn>
        <SafetyCard />
        {SAFETY_SECTIONS.map((section) => (
          <SafetySection key={section.name} {...section} />
        ))}
        <HotlineNotice />
        <Panel flush>
          <PrivacyLink />
        </Panel>
      </ScrollingColumn>
    </Page>
  );
}

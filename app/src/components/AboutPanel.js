import { observer } from 'mobx-react';
import Fact from '../common/Fact.js';
import Panel from '../common/Panel.js';
import { APP_VERSION } from '../config.js';
import { useStores } from '../stores/context.js';
import { formatDay } from '../formats.js';
import { t } from '../i18n.js';

function describeData(facts) {
  if (facts?.sample) return t('settings.sample');
  return facts?.dataAsOf
    ? t('settings.asOf', { day: formatDay(facts.dataAsOf) })
    : t('settings.notKnown');
}

export default observer(function AboutPanel() {
  const { facts } = useStores().server;
  return (
    <Panel title={t('settings.about')}>
      <Fact label={t('settings.version')} value={APP_VERSION} />
      <Fact label={t('settings.data')} value={describeData(facts)} />
      {facts && (
        <Fact
          label={t('settings.reportsGoTo')}
          value={facts.trial ? t('settings.noRegulator') : facts.agencyName}
        />
      )}
      <Fact
        kind="note"
        label={t('settings.credits')}
        value={t('settings.creditsText')}
      />
    </Panel>
  );
});

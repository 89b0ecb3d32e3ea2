import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../../rules/licensedNames.js';
import { message } from '../../../../rules/messages/message.js';
import BodyText from '../../common/BodyText.js';
import ButtonRow from '../../common/ButtonRow.js';
import Panel from '../../common/Panel.js';
import Tag from '../../common/Tag.js';
import TaskButton from '../../common/TaskButton.js';
import { t } from '../../i18n.js';
import useLinkChange from './useLinkChange.js';

const styles = StyleSheet.create({
  claim: { gap: 6 },
});

// Anyone can type any name, so the address is what is shown first and asked about.
function Claim({ claim }) {
  const run = useLinkChange();
  const { email, link, permitNumber, revokedBefore } = claim;
  const decide = (change, done) => () =>
    run((changes) => changes[change](claim), message(done, { email }));
  return (
    <View style={styles.claim}>
      <BodyText kind="label">{email}</BodyText>
      <BodyText kind="caption">
        {t('links.claims.asks', {
          name: claim.displayName || email,
          owner: displayName(
            link.business.ownerName ?? link.business.tradeName,
          ),
          permitNumber,
        })}
      </BodyText>
      {revokedBefore && (
        <Tag text={t('links.claims.revokedBefore')} tone="warning" />
      )}
      <ButtonRow>
        <TaskButton
          label={t('links.claims.refuseWhom', { email })}
          task={decide('refuse', 'links.claims.refused')}
          title={t('links.claims.refuse')}
        />
        <TaskButton
          label={t('links.claims.approveWhom', { email })}
          look="solid"
          question={{
            text: t('links.claims.powers', { email }),
            title: t('links.claims.question'),
            yes: t('links.claims.yes'),
          }}
          task={decide('approve', 'links.claims.approved')}
          title={t('links.claims.approve')}
        />
      </ButtonRow>
    </View>
  );
}

/** The claims that wait for this holder's word. */
export default observer(function ClaimsPanel({ links }) {
  if (links.claims.length === 0) return null;
  return (
    <Panel title={t('links.claims.title')}>
      {links.claims.map((claim) => (
        <Claim claim={claim} key={claim.id} />
      ))}
    </Panel>
  );
});

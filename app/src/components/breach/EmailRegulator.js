import { observer } from 'mobx-react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import useAnnouncement from '../../common/useAnnouncement.js';
import { openMail } from '../../device/sharing.js';
import { joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { answersOf } from '../../stores/breach/reportValues.js';
import { useStores } from '../../stores/context.js';
import regulatorEmail from './regulatorEmail.js';
import ShareButton from './ShareButton.js';

const styles = StyleSheet.create({
  channel: { gap: 8, marginTop: 4 },
});

/** The premises that the person is most likely trying to report for. */
function likelyPremises({ breachDraft, links }) {
  const { permit } = links.flow;
  if (permit) return { business: permit.business, permitNumber: permit.number };
  const { permitNumber } = breachDraft.form.values;
  const candidates = links.all.filter(
    (link) => !permitNumber || link.permitNumber === permitNumber,
  );
  const isOnePermit = new Set(candidates.map((l) => l.permitNumber)).size === 1;
  return isOnePermit ? candidates.at(-1) : undefined;
}

/**
 * The deadline, and one tap to an e-mail that meets it without the app.
 * `premises` is `{ business, permitNumber }`.
 */
export default observer(function EmailRegulator({ premises }) {
  const { server, session } = useStores();
  const [isOpened, setOpened] = useState(false);
  const { account, accountStores } = session;
  const draft = accountStores?.breachDraft;
  const channel = server.breachChannel;
  const mustSend = joined(
    [
      !draft?.unconfirmed && t('breach.otherChannel.filedNothing'),
      t('breach.otherChannel.mustSend', { channel }),
    ],
    ' ',
  );
  useAnnouncement(isOpened && mustSend);

  const email = () =>
    regulatorEmail(channel, {
      // The link form has the latest name, even before the server does.
      account: account && {
        ...account,
        displayName:
          accountStores.links.flow.linkForm.values.displayName ||
          account.displayName,
      },
      answers: draft?.started ? answersOf(draft.form.values) : {},
      premises: premises ?? (draft && likelyPremises(accountStores)),
    });

  function open() {
    setOpened(true);
    const { link } = email();
    // A browser never says whether a mail app opened, so `mustSend` covers both.
    if (link) openMail(link).catch(() => {});
  }

  return (
    <View style={styles.channel}>
      <BodyText kind="note" selectable>
        {`${t('terms.breachDeadline')} ${t('breach.otherChannel.text', { channel })}`}
      </BodyText>
      <ActionButton
        icon="mail-outline"
        look="outline"
        onPress={open}
        title={t('breach.otherChannel.button')}
      />
      {isOpened && (
        <>
          <BodyText kind="label">{mustSend}</BodyText>
          <ShareButton
            text={() => email().text}
            title={t('breach.otherChannel.shareText')}
          />
        </>
      )}
    </View>
  );
});

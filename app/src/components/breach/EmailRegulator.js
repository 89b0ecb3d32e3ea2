import { observer } from 'mobx-react';
import { useState } from 'react';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import InputBox from '../../common/InputBox.js';
import useAnnouncement from '../../common/useAnnouncement.js';
import { copyText, LONGEST_LINK, openMail } from '../../device/sharing.js';
import { joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import ShareButton from '../ShareButton.js';
import regulatorEmail from './regulatorEmail.js';

/** One tap to an e-mail that meets the deadline without the app, built from the draft. */
export default observer(function EmailRegulator({ look = 'outline' }) {
  const { apiUrl, server, session } = useStores();
  // The last e-mail's `text`, and its `outcome`: inMail, copied or notCopied.
  const [opened, setOpened] = useState();
  const { account, accountStores, breachDraft: draft } = session;
  const channel = server.breachChannel;
  const email = () =>
    regulatorEmail(channel, {
      answers: draft.started ? draft.answers : {},
      appAddress: apiUrl,
      filerEmail: account?.email,
      // The link form has the latest name, even before the server does.
      filerName: accountStores?.links.flow.linkForm.values.displayName,
      premises: draft.premises ?? accountStores?.links.likelyPremises,
    });

  // After an edit, that e-mail is no longer the report.
  const outcome = opened && opened.text === email().text && opened.outcome;
  const mustSend = joined(
    [
      !draft.unconfirmed &&
        !draft.state.filedAs &&
        t('breach.otherChannel.filedNothing'),
      outcome && t(`breach.otherChannel.outcomes.${outcome}`, { channel }),
    ],
    ' ',
  );
  useAnnouncement(Boolean(outcome) && mustSend);

  async function open() {
    draft.fixTime();
    const { link, shortLink, text } = email();
    const fits = !link || link.length <= LONGEST_LINK;
    const isCopied = !fits && (await copyText(text));
    const elsewhere = isCopied ? 'copied' : 'notCopied';
    setOpened({ outcome: fits ? 'inMail' : elsewhere, text });
    // A browser never says whether a mail app opened, so each outcome covers both.
    if (link) openMail(fits ? link : shortLink).catch(() => {});
  }

  return (
    <>
      <ActionButton
        icon="mail-outline"
        look={look}
        onPress={open}
        title={t('breach.otherChannel.button')}
      />
      {outcome && <BodyText kind="note">{mustSend}</BodyText>}
      {outcome === 'notCopied' && (
        <InputBox
          label={t('breach.otherChannel.textLabel')}
          multiline
          readOnly
          selectTextOnFocus
          value={opened.text}
        />
      )}
      {outcome === 'inMail' && (
        <ShareButton
          text={() => opened.text}
          title={t('breach.otherChannel.shareText')}
        />
      )}
    </>
  );
});

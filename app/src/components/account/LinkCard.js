import BodyText from '../../common/BodyText.js';
import Panel from '../../common/Panel.js';
import Tag from '../../common/Tag.js';
import TaskButton from '../../common/TaskButton.js';
import { isKnownMessage, t } from '../../i18n.js';
import HolderTools from './HolderTools.js';
import LetterStep from './LetterStep.js';
import PermitHeading from './PermitHeading.js';
import StateTag from './StateTag.js';
import useLinkChange from './useLinkChange.js';

function whyRevoked({ revokedFor }) {
  const reason = `links.revokedFor.${revokedFor}`;
  return t(isKnownMessage(reason) ? reason : 'links.revoked');
}

function LeaveButton({ link }) {
  const run = useLinkChange();
  const { role, state } = link;
  const title = t(`links.leave.button.${state}`);
  return (
    <TaskButton
      look="text"
      question={
        state !== 'revoked' && {
          text: t(`links.leave.text.${state === 'linked' ? role : state}`),
          title: t(`links.leave.title.${state}`),
          yes: t(`links.leave.yes.${state}`),
        }
      }
      task={() => run((changes) => changes.leave(link))}
      title={title}
    />
  );
}

/** All of one link, as panels for a column. */
export default function LinkCard({ link }) {
  const { role, state } = link;
  return (
    <>
      <Panel>
        <PermitHeading {...link}>
          <StateTag state={state} />
          <Tag icon="badge" text={t(`links.roles.${role}`)} tone="info" />
        </PermitHeading>
        {state === 'pending' && <LetterStep link={link} />}
        {state === 'revoked' && <BodyText>{whyRevoked(link)}</BodyText>}
        {state !== 'linked' && <LeaveButton link={link} />}
      </Panel>
      {state === 'linked' && role === 'holder' && <HolderTools link={link} />}
      {state === 'linked' && <LeaveButton link={link} />}
    </>
  );
}

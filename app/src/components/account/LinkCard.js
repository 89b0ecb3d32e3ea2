import BodyText from '../../common/BodyText.js';
import Panel from '../../common/Panel.js';
import Tag from '../../common/Tag.js';
import HolderTools from './HolderTools.js';
import LetterStep from './LetterStep.js';
import PermitHeading from './PermitHeading.js';

const STATE_TAGS = {
  linked: { icon: 'link', text: 'Linked', tone: 'good' },
  pending: { icon: 'schedule', text: 'Pending', tone: 'warning' },
  revoked: { icon: 'link-off', text: 'Revoked', tone: 'bad' },
};

const ROLES = {
  employee: {
    revoked: 'To link again, ask the permit holder for the current code.',
    text: 'Employee',
  },
  holder: {
    revoked:
      'If you hold this permit, link it again and a reviewer will check it.',
    text: 'Holder',
  },
};

export default function LinkCard({ link }) {
  const role = ROLES[link.role];
  return (
    <Panel>
      <PermitHeading {...link}>
        <Tag {...STATE_TAGS[link.state]} />
        <Tag icon="badge" text={role.text} tone="info" />
      </PermitHeading>
      {link.state === 'pending' && <LetterStep link={link} />}
      {link.state === 'revoked' && <BodyText>{role.revoked}</BodyText>}
      {link.authCode && <HolderTools link={link} />}
    </Panel>
  );
}

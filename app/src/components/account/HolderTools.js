import { observer } from 'mobx-react';
import BodyText from '../../common/BodyText.js';
import ButtonRow from '../../common/ButtonRow.js';
import Panel from '../../common/Panel.js';
import TaskButton from '../../common/TaskButton.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import ReferenceCode from '../ReferenceCode.js';
import ShareButton from '../ShareButton.js';
import PersonRow from './PersonRow.js';

const AuthCode = observer(function AuthCode({ changes, link }) {
  const { toast } = useStores();
  const { authCode, business, permitNumber } = link;
  if (!authCode || !changes.areCodesCurrent) {
    return <BodyText kind="caption">{t('links.code.unknown')}</BodyText>;
  }

  const facts = { authCode, name: business.tradeName, permitNumber };
  return (
    <>
      <ReferenceCode code={authCode} label={t('links.code.label')} />
      <ButtonRow>
        <ShareButton
          text={() => t('links.code.invitation', facts)}
          title={t('links.code.share')}
        />
        <TaskButton
          icon="autorenew"
          question={{
            text: t('links.regenerate.text'),
            title: t('links.regenerate.title'),
            yes: t('links.regenerate.yes'),
          }}
          task={() =>
            changes.regenerateCode(link).then(
              () => toast.show('links.regenerate.done'),
              (error) => toast.show(error.message),
            )
          }
          title={t('links.regenerate.button')}
        />
      </ButtonRow>
    </>
  );
});

/** A linked holder's authorization code, employees and fellow holders. */
export default observer(function HolderTools({ link }) {
  const { links } = useStores().session.accountStores;
  const { employees, holders } = links.peopleAt(link);

  return (
    <>
      <Panel title={t('links.employees')}>
        <AuthCode changes={links.changes} link={link} />
        {link.employees?.length === 0 && (
          <BodyText kind="caption">{t('links.noEmployees')}</BodyText>
        )}
        {employees.map((person) => (
          <PersonRow key={person.email} person={person} />
        ))}
      </Panel>
      {holders.length > 0 && (
        <Panel title={t('links.otherHolders')}>
          {holders.map((person) => (
            <PersonRow key={person.email} person={person} />
          ))}
        </Panel>
      )}
    </>
  );
});

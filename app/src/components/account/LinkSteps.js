import { observer } from 'mobx-react';
import { displayName } from '../../../../rules/licensedNames.js';
import { emailAsTyped } from '../../../../rules/emailAddress.js';
import { message } from '../../../../rules/messages/message.js';
import FailureNotice from '../../common/form/FailureNotice.js';
import FormBody from '../../common/form/FormBody.js';
import FormTextInput, {
  CODE_KEYBOARD,
} from '../../common/form/FormTextInput.js';
import IntroBand from '../../common/IntroBand.js';
import Page from '../../common/Page.js';
import Panel from '../../common/Panel.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import NameSearch from './NameSearch.js';
import RoleStep from './RoleStep.js';

/** The page that links a permit. `notice` goes above its fields, and children below. */
export default observer(function LinkSteps({ children, notice, onLinked }) {
  const { session, toast } = useStores();
  const { flow } = session.accountStores.links;

  function finish(link) {
    if (link.state === 'linked') {
      toast.show(
        message('links.linkedTo', {
          name: displayName(link.business.tradeName),
        }),
      );
    }
    onLinked?.(link);
  }

  return (
    <Page title={t('links.title')}>
      {flow.permit ? (
        <RoleStep flow={flow} notice={notice} onDone={finish}>
          {children}
        </RoleStep>
      ) : (
        <FormBody form={flow.numberForm} submitTitle={t('links.find.button')}>
          {notice}
          <IntroBand
            text={t('links.find.text', {
              email: emailAsTyped(session.account.email),
            })}
            title={t('links.find.title')}
          >
            <FailureNotice />
            <Panel>
              <FormTextInput
                {...CODE_KEYBOARD}
                hint={t('links.find.numberHint')}
                label={t('links.find.number')}
                name="permitNumber"
                submits
              />
            </Panel>
          </IntroBand>
          <Panel title={t('links.find.byName')}>
            <NameSearch
              label={t('links.find.name')}
              onChoose={flow.choose}
              search={flow.search}
            />
          </Panel>
          {children}
        </FormBody>
      )}
    </Page>
  );
});

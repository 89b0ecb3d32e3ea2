import { observer } from 'mobx-react';
import { displayName } from '../../../../rules/licensedNames.js';
import { LINK_ROLES } from '../../../../rules/permitLinks.js';
import ActionButton from '../../common/ActionButton.js';
import Fact from '../../common/Fact.js';
import FormChoice from '../../common/form/FormChoice.js';
import FailureNotice from '../../common/form/FailureNotice.js';
import FormBody from '../../common/form/FormBody.js';
import FormTextInput, {
  CODE_KEYBOARD,
} from '../../common/form/FormTextInput.js';
import Panel from '../../common/Panel.js';
import { t } from '../../i18n.js';
import NameInput from './NameInput.js';
import PermitHeading, { asHeading } from './PermitHeading.js';

const roles = () =>
  LINK_ROLES.map((value) => ({
    detail: t(`links.role.needs.${value}`),
    title: t(`links.role.is.${value}`),
    value,
  }));

export default observer(function RoleStep({ children, flow, notice, onDone }) {
  const { changePermit, linkForm, permit } = flow;
  if (!permit) return null;
  return (
    <FormBody
      form={linkForm}
      onDone={onDone}
      submitTitle={t('links.role.submit')}
    >
      {notice}
      <FailureNotice />
      <Panel>
        <PermitHeading {...asHeading(permit)} />
        <Fact
          label={t('links.role.owner')}
          value={displayName(permit.business.ownerName)}
        />
        <ActionButton
          look="outline"
          onPress={changePermit}
          title={t('links.role.notMine')}
        />
      </Panel>
      <Panel>
        <NameInput hint={t('links.role.nameHint')} />
        <FormChoice
          label={t('links.role.label')}
          name="role"
          options={roles()}
        />
        {linkForm.values.role === 'employee' && (
          <FormTextInput
            {...CODE_KEYBOARD}
            hint={t('links.role.codeHint')}
            label={t('links.role.code')}
            name="authCode"
            submits
          />
        )}
      </Panel>
      {children}
    </FormBody>
  );
});

import { observer } from 'mobx-react';
import { View } from 'react-native';
import ActionButton from '../../common/ActionButton.js';
import Fact from '../../common/Fact.js';
import FormChoice from '../../common/form/FormChoice.js';
import FailureNotice from '../../common/form/FailureNotice.js';
import FormBody from '../../common/form/FormBody.js';
import FormTextInput, {
  CODE_KEYBOARD,
} from '../../common/form/FormTextInput.js';
import Panel from '../../common/Panel.js';
import PermitHeading from './PermitHeading.js';

const ROLES = [
  {
    detail: 'Confirmed by your e-mail’s domain, or by a letter',
    title: 'Permit holder',
    value: 'holder',
  },
  {
    detail: 'You need the holder’s 6-character code',
    title: 'Employee',
    value: 'employee',
  },
];

export default observer(function RoleStep({ children, flow, onDone }) {
  const { changePermit, linkForm, permit } = flow;
  if (!permit) return null;
  return (
    <FormBody form={linkForm} onDone={onDone} submitTitle="Link this permit">
      <View>
        <FailureNotice />
        <Panel>
          <PermitHeading
            business={permit.business}
            permitNumber={permit.number}
            permitStatus={permit.status}
          />
          <Fact label="Owner" value={permit.business.ownerName} />
          <ActionButton
            look="outline"
            onPress={changePermit}
            title="This is not my permit"
          />
        </Panel>
      </View>
      <Panel>
        <FormTextInput
          autoCapitalize="words"
          autoComplete="name"
          hint="It goes on the reports that you file."
          label="Your name"
          name="displayName"
        />
        <FormChoice label="Your role" name="role" options={ROLES} />
        {linkForm.values.role === 'employee' && (
          <FormTextInput
            {...CODE_KEYBOARD}
            hint="The holder finds it in Settings, under My permits."
            label="Authorization code"
            name="authCode"
            submits
          />
        )}
      </Panel>
      {children}
    </FormBody>
  );
});

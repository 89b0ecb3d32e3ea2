import { observer } from 'mobx-react';
import FailureNotice from '../../common/form/FailureNotice.js';
import FormBody from '../../common/form/FormBody.js';
import FormTextInput, {
  CODE_KEYBOARD,
} from '../../common/form/FormTextInput.js';
import IntroBand from '../../common/IntroBand.js';
import Page from '../../common/Page.js';
import Panel from '../../common/Panel.js';
import { useStores } from '../../stores/context.js';
import RoleStep from './RoleStep.js';

/** The page that links a permit. Children go below its fields. */
export default observer(function LinkSteps({ children, onLinked }) {
  const { session, toast } = useStores();
  const { flow } = session.accountStores.links;

  function finish(link) {
    if (link.state === 'linked')
      toast.show(`Linked to ${link.business.tradeName}.`);
    onLinked?.(link);
  }

  return (
    <Page title="Link a permit">
      {flow.permit ? (
        <RoleStep flow={flow} onDone={finish}>
          {children}
        </RoleStep>
      ) : (
        <FormBody form={flow.numberForm} submitTitle="Find permit">
          <IntroBand
            text={`Link ${session.account.email} to a permit to file breach of peace reports for it.`}
            title="Which permit is yours?"
          >
            <FailureNotice />
            <Panel>
              <FormTextInput
                {...CODE_KEYBOARD}
                hint="As printed on the permit. The older kind, such as MB 123456, works too."
                label="Permit number"
                name="permitNumber"
                submits
              />
            </Panel>
          </IntroBand>
          {children}
        </FormBody>
      )}
    </Page>
  );
});

import { StyleSheet, View } from 'react-native';
import ButtonRow from '../../common/ButtonRow.js';
import BodyText from '../../common/BodyText.js';
import WrappingRow from '../../common/WrappingRow.js';
import TaskButton from '../../common/TaskButton.js';
import { shareText } from '../../device/sharing.js';
import { useStores } from '../../stores/context.js';
import ReferenceCode from '../ReferenceCode.js';

const styles = StyleSheet.create({
  person: { flexShrink: 1 },
});

const REGENERATE = {
  text: 'All employees will be unlinked from this permit. Each must link again with the new code before filing a report.',
  title: 'Regenerate the code?',
  yes: 'Unlink all',
};

function Employee({ employee }) {
  const { session, toast } = useStores();
  const name = employee.displayName || employee.email;

  async function remove() {
    await session.accountStores.links.removeEmployee(employee);
    toast.show(`${name} was removed, and the code is new.`);
  }

  return (
    <WrappingRow spread>
      <View style={styles.person}>
        <BodyText>{name}</BodyText>
        <BodyText kind="caption">{employee.email}</BodyText>
      </View>
      <TaskButton
        label={`Remove ${name}`}
        look="text"
        question={{
          text: 'They can no longer file for this permit. The code is replaced so that they cannot rejoin; other employees stay linked.',
          title: `Remove ${name}?`,
          yes: 'Remove employee',
        }}
        task={remove}
        title="Remove"
      />
    </WrappingRow>
  );
}

/** A linked holder's authorization code and employees. */
export default function HolderTools({ link }) {
  const { session, toast } = useStores();
  const { authCode, business, employees = [], permitNumber } = link;

  async function share() {
    const how = await shareText(
      `To file breach of peace reports for ${business.tradeName}, open Liquor Search and link permit ${permitNumber} as an employee, with code ${authCode}.`,
    );
    if (how === 'copied') toast.show('The invitation was copied.');
  }

  async function regenerate() {
    await session.accountStores.links.regenerateCode(link);
    toast.show('The code is new, and all employees are unlinked.');
  }

  return (
    <>
      <ReferenceCode code={authCode} label="Authorization code for employees" />
      <ButtonRow>
        <TaskButton icon="share" task={share} title="Share code" />
        <TaskButton
          icon="autorenew"
          question={REGENERATE}
          task={regenerate}
          title="Regenerate"
        />
      </ButtonRow>
      <BodyText heading={2} kind="label">
        Employees
      </BodyText>
      {employees.length === 0 && (
        <BodyText kind="caption">
          None yet. Share the code with those who may file reports.
        </BodyText>
      )}
      {employees.map((employee) => (
        <Employee employee={employee} key={employee.id} />
      ))}
    </>
  );
}

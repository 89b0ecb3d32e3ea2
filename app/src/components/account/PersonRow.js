import { StyleSheet, View } from 'react-native';
import { emailAsTyped } from '../../../../rules/emailAddress.js';
import { message } from '../../../../rules/messages/message.js';
import BodyText from '../../common/BodyText.js';
import TaskButton from '../../common/TaskButton.js';
import WrappingRow from '../../common/WrappingRow.js';
import { joined } from '../../formats.js';
import { t } from '../../i18n.js';
import useLinkChange from './useLinkChange.js';

const styles = StyleSheet.create({
  person: { flexShrink: 1 },
});

/**
 * One of `peopleOf`'s people, with Remove where it is allowed. With `places` to
 * show, the row stands for them at all of the account's permits.
 */
export default function PersonRow({ person, places }) {
  const run = useLinkChange();
  const { displayName, email, removable, role } = person;
  const name = displayName || email;
  const scope = places ? 'everywhere' : role;
  const details = joined([name !== email && emailAsTyped(email), places], '\n');

  return (
    <WrappingRow spread>
      <View style={styles.person}>
        <BodyText kind={places ? 'label' : 'body'}>{name}</BodyText>
        {details ? <BodyText kind="caption">{details}</BodyText> : null}
      </View>
      {removable ? (
        <TaskButton
          label={t(places ? 'links.people.removeWhom' : 'links.remove.label', {
            name,
          })}
          look={places ? 'outline' : 'text'}
          question={{
            text: t(`links.remove.text.${scope}`),
            title: t('links.remove.title', { name }),
            yes: t(`links.remove.yes.${scope}`),
          }}
          task={() =>
            run(
              (changes) => changes.remove(person),
              message('links.remove.done', { name }),
            )
          }
          title={t(places ? 'links.people.remove' : 'common.remove')}
        />
      ) : (
        <BodyText kind="caption">{t('links.linkedEarlier')}</BodyText>
      )}
    </WrappingRow>
  );
}

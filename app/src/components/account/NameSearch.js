import { observer } from 'mobx-react';
import { View } from 'react-native';
import BodyText from '../../common/BodyText.js';
import ErrorText from '../../common/ErrorText.js';
import InputBox from '../../common/InputBox.js';
import Panel from '../../common/Panel.js';
import Placeholder from '../../common/Placeholder.js';
import { t } from '../../i18n.js';
import useWhenReachable from '../useWhenReachable.js';
import { asHeading } from './PermitHeading.js';
import PermitRow from './PermitRow.js';

/** Finds the permit to link by the name of its business. */
export default observer(function NameSearch({ flow }) {
  const { found, text } = flow.search;
  const { error, load, loading } = found;
  const value = !error && found.value;
  useWhenReachable(Boolean(error) && !error.refused, load);

  return (
    <Panel title={t('links.find.byName')}>
      <InputBox
        autoCorrect={false}
        enterKeyHint="search"
        label={t('links.find.name')}
        onChangeText={text.type}
        placeholder={t('links.find.name')}
        value={text.typed}
      />
      {error && <ErrorText message={error.fields?.q ?? error.message} />}
      {loading && !value && <Placeholder rows={2} />}
      {value && (value.permits.length === 0 || !value.isAll) && (
        <BodyText aria-live="polite" kind="caption">
          {t(value.isAll ? 'links.rows.none' : 'links.find.narrow')}
        </BodyText>
      )}
      {value && (
        <View>
          {value.permits.map((permit) => (
            <PermitRow
              key={permit.number}
              onPress={() => flow.choose(permit)}
              permit={asHeading(permit)}
            />
          ))}
        </View>
      )}
    </Panel>
  );
});

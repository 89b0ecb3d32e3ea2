import { observer } from 'mobx-react';
import { View } from 'react-native';
import BodyText from '../../common/BodyText.js';
import ErrorText from '../../common/ErrorText.js';
import InputBox from '../../common/InputBox.js';
import Placeholder from '../../common/Placeholder.js';
import { t } from '../../i18n.js';
import useWhenReachable from '../useWhenReachable.js';
import { asHeading } from './PermitHeading.js';
import PermitRow from './PermitRow.js';

/** Finds a permit by the name of its business. `search` is a PermitSearch. */
export default observer(function NameSearch({ label, onChoose, search }) {
  const { found, text } = search;
  const { error, load, loading } = found;
  const value = !error && found.value;
  useWhenReachable(Boolean(error) && !error.refused, load);

  return (
    <>
      <InputBox
        autoCorrect={false}
        enterKeyHint="search"
        label={label}
        onChangeText={text.type}
        placeholder={label}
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
              onPress={() => onChoose(permit)}
              permit={asHeading(permit)}
            />
          ))}
        </View>
      )}
    </>
  );
});

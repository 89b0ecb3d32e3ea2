import { observer } from 'mobx-react';
import ActionButton from '../../common/ActionButton.js';
import ButtonRow from '../../common/ButtonRow.js';
import ErrorText from '../../common/ErrorText.js';
import FieldFrame from '../../common/form/FieldFrame.js';
import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';

/** Only a typed place needs a position: a business has its own. */
export default observer(function PositionButton({ draft }) {
  const { add, busy, remove, trouble } = draft.position;
  const { position, typesPlace } = draft.form.values;
  const problem = trouble && `complaint.position.troubles.${trouble}`;
  if (position) {
    return (
      <Notice
        actions={[{ onPress: remove, title: t('complaint.position.remove') }]}
        icon="my-location"
        live
        text={t('complaint.position.addedText')}
        title={t('complaint.position.added')}
      />
    );
  }
  if (!typesPlace) {
    return trouble === 'place_changed' && <ErrorText message={problem} />;
  }
  return (
    <FieldFrame hint={t('complaint.position.hint')} name="position">
      <ButtonRow>
        <ActionButton
          busy={busy}
          icon="my-location"
          look="outline"
          onPress={add}
          title={t('complaint.position.add')}
        />
        {busy && (
          <ActionButton
            look="outline"
            onPress={remove}
            title={t('complaint.position.skip')}
          />
        )}
      </ButtonRow>
      <ErrorText message={problem} />
    </FieldFrame>
  );
});

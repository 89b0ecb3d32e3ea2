import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import ConfirmDialog from '../../common/ConfirmDialog.js';
import { t } from '../../i18n.js';
import { isExit } from '../safety/ExitButton.js';

/** Erases a draft that is not saved when its form is left. Only Exit does so without asking. */
export default function UnsavedGuard({ draft }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        const { action } = event.data;
        if (!draft.isUnsaved) return;
        if (isExit(action) || !draft.started) return draft.discard();
        event.preventDefault();
        setHeldAction(action);
      }),
    [draft, navigation],
  );

  function leave() {
    setHeldAction(undefined);
    draft.discard();
    navigation.dispatch(heldAction);
  }

  if (!heldAction) return null;
  return (
    <ConfirmDialog
      no={t('safety.leave.no')}
      onNo={() => setHeldAction(undefined)}
      onYes={leave}
      text={t('safety.leave.text')}
      title={t('safety.leave.title')}
      yes={t('safety.leave.yes')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import ConfirmDialog from '../../common/ConfirmDialog.js';
import { askBeforeUnload } from '../../device/tabs.js';
import { t } from '../../i18n.js';
import { isExit } from './ExitButton.js';

/**
 * Asks before its screen is left or reloaded, while that `wouldLose()` something.
 * Exit never asks. `question` names the messages under safety.leave.
 */
export default function LeaveGuard({ question, wouldLose }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState();
  const isAtRisk = useEffectEvent(() => wouldLose());

  useEffect(() => askBeforeUnload(() => isAtRisk()), []);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        const { action } = event.data;
        if (isExit(action) || !isAtRisk()) return;
        event.preventDefault();
        setHeldAction(action);
      }),
    [navigation],
  );

  // The navigator does not ask the same screen about the same action twice.
  function leave() {
    setHeldAction(undefined);
    navigation.dispatch(heldAction);
  }

  if (!heldAction) return null;
  return (
    <ConfirmDialog
      no={t('safety.leave.no')}
      onNo={() => setHeldAction(undefined)}
      onYes={leave}
      text={t(`safety.leave.${question}.text`)}
      title={t(`safety.leave.${question}.title`)}
      yes={t(`safety.leave.${question}.yes`)}
    />
  );
}

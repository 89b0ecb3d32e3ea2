import { useState } from 'react';
import ActionButton from '../../common/ActionButton.js';
import Panel from '../../common/Panel.js';
import StaticRow from '../../common/StaticRow.js';
import { t } from '../../i18n.js';
import PermitFacts from './PermitFacts.js';

const FOLDED = 3;

export default function PermitList({ permits }) {
  const [isOpen, setOpen] = useState(false);
  if (permits.length === 0) return null;
  // A button in place of a single permit would save no room.
  const folds = permits.length > FOLDED + 1;
  const shown = folds && !isOpen ? permits.slice(0, FOLDED) : permits;

  return (
    <Panel flush title={t('business.permits.title')}>
      {shown.map((permit) => (
        <PermitFacts key={permit.number} permit={permit} />
      ))}
      {folds && (
        <StaticRow>
          <ActionButton
            icon={isOpen ? 'expand-less' : 'expand-more'}
            look="outline"
            onPress={() => setOpen(!isOpen)}
            title={t(
              isOpen
                ? 'business.permits.showFewer'
                : 'business.permits.showAll',
              { count: permits.length },
            )}
          />
        </StaticRow>
      )}
    </Panel>
  );
}

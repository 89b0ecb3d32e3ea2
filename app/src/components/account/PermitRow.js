import { StyleSheet } from 'react-native';
import Glyph from '../../common/Glyph.js';
import Tappable from '../../common/Tappable.js';
import { PALETTE, RULED, SIZE } from '../../theme.js';
import PermitHeading from './PermitHeading.js';

const styles = StyleSheet.create({
  row: {
    ...RULED,
    alignItems: 'center',
    flexDirection: 'row',
    gap: SIZE.gap,
    justifyContent: 'space-between',
    paddingVertical: SIZE.gap,
  },
});

const ICONS = {
  false: 'radio-button-unchecked',
  true: 'radio-button-checked',
  undefined: 'chevron-right',
};

/** A permit that opens or, given `isChosen`, that is one of a choice. Children are tags. */
export default function PermitRow({ children, isChosen, onPress, permit }) {
  return (
    <Tappable
      onPress={onPress}
      style={styles.row}
      {...(isChosen !== undefined && {
        'aria-checked': isChosen,
        role: 'radio',
      })}
    >
      <PermitHeading {...permit} kind="label">
        {children}
      </PermitHeading>
      <Glyph
        color={isChosen ? PALETTE.teal : PALETTE.inkMuted}
        name={ICONS[isChosen]}
      />
    </Tappable>
  );
}

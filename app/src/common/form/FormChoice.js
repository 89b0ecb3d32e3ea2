import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n.js';
import { PALETTE, SIZE } from '../../theme.js';
import BodyText from '../BodyText.js';
import Glyph from '../Glyph.js';
import Tappable from '../Tappable.js';
import FieldFrame from './FieldFrame.js';
import { useForm } from './formContext.js';

const styles = StyleSheet.create({
  across: { flexDirection: 'row', flexWrap: 'wrap' },
  chosen: { backgroundColor: PALETTE.tealTint, borderColor: PALETTE.teal },
  group: { gap: 6 },
  option: {
    alignItems: 'center',
    borderColor: PALETTE.divider,
    borderRadius: SIZE.radius,
    borderWidth: 1,
    flexDirection: 'row',
    flexGrow: 1,
    gap: SIZE.gap,
    minHeight: SIZE.touch,
    paddingHorizontal: SIZE.gap,
    paddingVertical: 6,
  },
  words: { flexShrink: 1 },
});

const yesOrNo = () => [
  { title: t('common.yes'), value: true },
  { title: t('common.no'), value: false },
];

/**
 * One of a few `options`, each `{ title, detail, value }`, or else yes or no.
 * `labeledAbove` leaves the visible label to the panel's heading.
 */
export default observer(function FormChoice({
  across,
  label,
  labeledAbove,
  name,
  options = yesOrNo(),
}) {
  const { form } = useForm();
  return (
    <FieldFrame
      errorFirst={!across}
      label={labeledAbove ? undefined : label}
      name={name}
    >
      <View
        aria-label={label}
        role="radiogroup"
        style={[styles.group, across && styles.across]}
      >
        {options.map(({ detail, title, value }) => {
          const chosen = form.values[name] === value;
          return (
            <Tappable
              aria-checked={chosen}
              aria-label={
                across
                  ? `${label} ${title}`
                  : [title, detail].filter(Boolean).join(', ')
              }
              key={String(value)}
              onPress={() => form.set({ [name]: value })}
              role="radio"
              style={[styles.option, chosen && styles.chosen]}
            >
              <Glyph
                color={chosen ? PALETTE.teal : PALETTE.outline}
                name={
                  chosen ? 'radio-button-checked' : 'radio-button-unchecked'
                }
              />
              <View style={styles.words}>
                <BodyText>{title}</BodyText>
                {detail && <BodyText kind="caption">{detail}</BodyText>}
              </View>
            </Tappable>
          );
        })}
      </View>
    </FieldFrame>
  );
});

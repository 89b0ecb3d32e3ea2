import { observer } from 'mobx-react';
import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';
import { PALETTE, SIZE } from '../../theme.js';
import BodyText from '../BodyText.js';
import FieldFrame from './FieldFrame.js';
import { useForm } from './formContext.js';

const styles = StyleSheet.create({
  label: { flex: 1, paddingVertical: SIZE.gap },
  row: { alignItems: 'center', flexDirection: 'row', gap: SIZE.gap },
  switch: { height: 30 },
});

/** Shows the form's value of that `name`, unless it is given its own `isOn` and `onTurn`. */
export default observer(function FormSwitch({
  hint,
  isOn,
  label,
  name,
  onTurn,
}) {
  const { form } = useForm();
  const on = isOn ?? form.values[name];
  const turn = onTurn ?? ((value) => form.set({ [name]: value }));

  return (
    <FieldFrame hint={hint} name={name}>
      <View style={styles.row}>
        <Pressable
          accessible={false}
          onPress={() => turn(!on)}
          style={styles.label}
          tabIndex={-1}
        >
          <BodyText kind="label">{label}</BodyText>
        </Pressable>
        <Switch
          // A phone ignores `aria-label` on a Switch.
          accessibilityLabel={label}
          accessible
          onValueChange={turn}
          style={styles.switch}
          thumbColor={PALETTE.onBar}
          trackColor={{ false: PALETTE.outline, true: PALETTE.teal }}
          value={on}
          {...Platform.select({ web: { activeThumbColor: PALETTE.onBar } })}
        />
      </View>
    </FieldFrame>
  );
});

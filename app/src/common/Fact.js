import { View } from 'react-native';
import Copy from './Copy.js';

/** A labeled value that can be selected and copied. */
export default function Fact({ kind, label, value }) {
  return (
    <View>
      <Copy kind="caption">{label}</Copy>
      <Copy kind={kind} selectable>
        {value}
      </Copy>
    </View>
  );
}

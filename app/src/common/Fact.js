import { View } from 'react-native';
import BodyText from './BodyText.js';

/** A labeled value that can be selected and copied. */
export default function Fact({ kind, label, value }) {
  return (
    <View>
      <BodyText kind="caption">{label}</BodyText>
      <BodyText kind={kind} selectable>
        {value}
      </BodyText>
    </View>
  );
}

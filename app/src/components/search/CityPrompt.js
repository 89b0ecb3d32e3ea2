import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import BodyText from '../../common/BodyText.js';
import InputBox from '../../common/InputBox.js';
import useAnnouncement from '../../common/useAnnouncement.js';
import { COLUMN, PALETTE, SIZE } from '../../theme.js';

const styles = StyleSheet.create({
  prompt: {
    ...COLUMN,
    backgroundColor: PALETTE.amberTint,
    gap: 8,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: SIZE.gap,
  },
});

const REASONS = {
  denied: 'Location is off for this app. Enter a city instead.',
  unavailable: 'Your location could not be found. Enter a city instead.',
};

export default observer(function CityPrompt({ nearMe }) {
  const reason = REASONS[nearMe.state];
  useAnnouncement(reason);
  if (!reason) return null;
  return (
    <View style={styles.prompt}>
      <BodyText kind="note">{reason}</BodyText>
      <InputBox
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
        label="City"
        maxLength={100}
        onChangeText={nearMe.city.type}
        onSubmitEditing={nearMe.city.settle}
        placeholder="City"
        value={nearMe.city.typed}
      />
    </View>
  );
});

import { observer } from 'mobx-react';
import { ScrollView, StyleSheet, View } from 'react-native';
import BodyText from '../../common/BodyText.js';
import InputBox from '../../common/InputBox.js';
import Pill from '../../common/Pill.js';
import useAnnouncement from '../../common/useAnnouncement.js';
import { joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { COLUMN, PALETTE, SIZE } from '../../theme.js';

const styles = StyleSheet.create({
  prompt: {
    ...COLUMN,
    backgroundColor: PALETTE.amberTint,
    gap: 8,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: SIZE.gap,
  },
  suggestions: { gap: 8 },
});

export default observer(function CityPrompt({ nearMe }) {
  const reason = nearMe.needsCity && t(`search.city.why.${nearMe.state}`);
  useAnnouncement(reason);
  if (!reason) return null;
  return (
    <View style={styles.prompt}>
      <BodyText kind="note">{reason}</BodyText>
      <InputBox
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
        label={t('search.city.label')}
        maxLength={100}
        onChangeText={nearMe.city.type}
        onSubmitEditing={nearMe.city.settle}
        placeholder={t('search.city.hint')}
        value={nearMe.city.typed}
      />
      {nearMe.suggestions.length > 0 && (
        <ScrollView
          contentContainerStyle={styles.suggestions}
          horizontal
          keyboardShouldPersistTaps="handled"
        >
          {nearMe.suggestions.map((city) => (
            <Pill
              icon="place"
              key={city.value}
              onPress={() => nearMe.chooseCity(city)}
              title={joined([city.value, city.zip && city.name], ' ')}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
});

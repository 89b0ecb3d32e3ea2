import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import { QUERY_LENGTH } from '../../../../rules/businesses.js';
import Glyph from '../../common/Glyph.js';
import GlyphButton from '../../common/GlyphButton.js';
import InputBox from '../../common/InputBox.js';
import { t } from '../../i18n.js';
import { COLUMN, PALETTE, SIZE } from '../../theme.js';

const styles = StyleSheet.create({
  box: { ...COLUMN, paddingBottom: SIZE.gap, paddingHorizontal: SIZE.gap },
  clear: { position: 'absolute', right: 0 },
  field: { justifyContent: 'center' },
  input: { borderWidth: 0, paddingHorizontal: 44 },
  lens: { left: SIZE.gap, pointerEvents: 'none', position: 'absolute' },
});

export default observer(function SearchBox({ text }) {
  return (
    <View style={styles.box}>
      <View style={styles.field}>
        <InputBox
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="search"
          label={t('search.box')}
          maxLength={QUERY_LENGTH.max}
          onChangeText={text.type}
          onSubmitEditing={text.settle}
          placeholder={t('search.boxHint')}
          style={styles.input}
          value={text.typed}
        />
        <View style={styles.lens}>
          <Glyph color={PALETTE.inkMuted} name="search" />
        </View>
        {text.typed !== '' && (
          <GlyphButton
            color={PALETTE.inkMuted}
            icon="close"
            label={t('search.clear')}
            onPress={() => text.type('')}
            style={styles.clear}
          />
        )}
      </View>
    </View>
  );
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import BodyText from '../../common/BodyText.js';
import Glyph from '../../common/Glyph.js';
import Panel from '../../common/Panel.js';
import Tappable from '../../common/Tappable.js';
import { t } from '../../i18n.js';
import { SIZE } from '../../theme.js';

const styles = StyleSheet.create({
  answer: {
    gap: 8,
    paddingBottom: SIZE.gutter,
    paddingHorizontal: SIZE.gutter,
  },
  item: { flexDirection: 'row', gap: 8 },
  question: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SIZE.gap,
    minHeight: SIZE.touch,
    paddingHorizontal: SIZE.gutter,
  },
  words: { flex: 1 },
});

const CASES = ['called', 'hurt', 'gun', 'property'];

/** Folded away, so that it keeps the first question on the screen. */
export default function WhatToReport() {
  const [isOpen, setOpen] = useState(false);
  return (
    <Panel flush>
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.question}
      >
        <Glyph name="help-outline" />
        <BodyText kind="label" style={styles.words}>
          {t('breach.whatToReport.title')}
        </BodyText>
        <Glyph name={isOpen ? 'expand-less' : 'expand-more'} />
      </Tappable>
      {isOpen && (
        <View style={styles.answer}>
          {CASES.map((name) => (
            <View key={name} style={styles.item}>
              <BodyText aria-hidden>•</BodyText>
              <BodyText style={styles.words}>
                {t(`breach.whatToReport.cases.${name}`)}
              </BodyText>
            </View>
          ))}
          <BodyText kind="caption">{t('breach.whatToReport.rule')}</BodyText>
        </View>
      )}
    </Panel>
  );
}

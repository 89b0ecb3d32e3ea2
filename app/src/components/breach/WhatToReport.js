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
    gap: SIZE.gap,
    paddingBottom: SIZE.gutter,
    paddingHorizontal: SIZE.gutter,
  },
  question: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SIZE.gap,
    minHeight: SIZE.touch,
    paddingHorizontal: SIZE.gutter,
  },
  title: { flex: 1 },
});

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
        <BodyText kind="label" style={styles.title}>
          {t('breach.whatToReport.title')}
        </BodyText>
        <Glyph name={isOpen ? 'expand-less' : 'expand-more'} />
      </Tappable>
      {isOpen && (
        <View style={styles.answer}>
          <BodyText>{t('breach.whatToReport.cases')}</BodyText>
          <BodyText kind="caption">{t('breach.whatToReport.rule')}</BodyText>
        </View>
      )}
    </Panel>
  );
}

import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import BodyText from '../../common/BodyText.js';
import Glyph from '../../common/Glyph.js';
import { InsetContext } from '../../common/insetContext.js';
import StaticRow from '../../common/StaticRow.js';
import Tag from '../../common/Tag.js';
import Tappable from '../../common/Tappable.js';
import WrappingRow from '../../common/WrappingRow.js';
import { announce } from '../../device/announce.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import { hasNewMessage } from '../../stores/followUp/FiledReports.js';
import { PALETTE } from '../../theme.js';
import ComplaintSummary, { tagOf, titleOf } from './ComplaintSummary.js';
import RemoveButton from './RemoveButton.js';
import ReportNotices from './ReportNotices.js';
import Unsent from './Unsent.js';

const styles = StyleSheet.create({
  foot: { marginBottom: -12, marginRight: -12 },
  opener: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    marginBottom: 4,
  },
  words: { flex: 1, gap: 6 },
});

function useStatusAnnouncement(entry) {
  const [place, tag] = [titleOf(entry), tagOf(entry)];
  const known = useRef(tag.text);
  useEffect(() => {
    if (known.current !== tag.text) announce(`${place}: ${tag.text}`);
    known.current = tag.text;
  }, [place, tag.text]);
}

// A private report's code is shown once, on its page.
function codeOf({ keepNothing, refCode }) {
  if (!refCode) return t('myReports.noCode');
  return keepNothing ? t('myReports.codeInside') : refCode;
}

/** A complaint in My Reports. It opens the report's page. */
export default observer(function ReportRow({ entry }) {
  const navigation = useNavigation();
  const { id, refCode, unsent } = entry;
  const [addition] = useStores().complaints.saved.additionsTo(id);
  useStatusAnnouncement(entry);

  return (
    <StaticRow>
      <Tappable
        onPress={() => navigation.navigate('ComplaintRecord', { id })}
        style={styles.opener}
      >
        <View style={styles.words}>
          <ComplaintSummary entry={entry}>
            {hasNewMessage(entry) && (
              <Tag
                icon="mark-chat-unread"
                text={t('followUp.newMessage')}
                tone="good"
              />
            )}
            {addition && (
              <Tag
                icon="schedule-send"
                text={t('followUp.additionUnsent')}
                tone="warning"
              />
            )}
          </ComplaintSummary>
        </View>
        <Glyph color={PALETTE.inkMuted} name="chevron-right" />
      </Tappable>
      <InsetContext value>
        {unsent && <Unsent entry={entry} />}
        <ReportNotices entry={entry} />
      </InsetContext>
      <WrappingRow spread style={styles.foot}>
        <BodyText kind={refCode ? 'label' : 'caption'} selectable>
          {codeOf(entry)}
        </BodyText>
        <RemoveButton entry={entry} />
      </WrappingRow>
    </StaticRow>
  );
});

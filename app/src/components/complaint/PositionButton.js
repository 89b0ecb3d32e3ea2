import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import ErrorText from '../../common/ErrorText.js';
import Notice from '../../common/Notice.js';

const styles = StyleSheet.create({
  stack: { gap: 4 },
});

const TROUBLES = {
  denied: 'Location is off for this app. The report can be sent without it.',
  unavailable:
    'Your location could not be found. The report can be sent without it.',
};

export default observer(function PositionButton({ draft }) {
  if (draft.form.values.position) {
    return (
      <Notice
        actions={[
          {
            onPress: () => draft.form.set({ position: null }),
            title: 'Remove location',
          },
        ]}
        icon="my-location"
        live
        text="It will be sent as the place of the incident."
        title="Location added"
      />
    );
  }
  return (
    <View style={styles.stack}>
      <ActionButton
        busy={draft.waitingFor.position}
        icon="my-location"
        look="outline"
        onPress={draft.addPosition}
        title="Use my location"
      />
      <ErrorText message={TROUBLES[draft.troubles.position]} />
      <BodyText kind="caption">
        Optional. Your position is sent as the place of the incident, so use it
        only while you are there.
      </BodyText>
    </View>
  );
});

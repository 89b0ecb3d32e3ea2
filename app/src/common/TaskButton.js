import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionButton from './ActionButton.js';
import ErrorText from './ErrorText.js';
import ConfirmDialog from './ConfirmDialog.js';

const styles = StyleSheet.create({
  task: { maxWidth: '100%' },
});

/**
 * A button that runs `task`, shows progress and keeps a failure on screen. Given
 * a `question` (the props of a ConfirmDialog), it asks first.
 */
export default function TaskButton({ question, task, ...button }) {
  const [state, setState] = useState({});

  async function run() {
    setState({ busy: true });
    try {
      await task();
      setState({});
    } catch (error) {
      setState({ error });
    }
  }

  return (
    <View style={styles.task}>
      <ActionButton
        busy={state.busy}
        look="outline"
        onPress={question ? () => setState({ asking: true }) : run}
        {...button}
      />
      <ErrorText message={state.error?.message} />
      {state.asking && (
        <ConfirmDialog {...question} onNo={() => setState({})} onYes={run} />
      )}
    </View>
  );
}

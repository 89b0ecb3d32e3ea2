import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  // It stays in the layout, or a list in it would lose its place.
  covered: { pointerEvents: 'none', visibility: 'hidden' },
  stack: { flex: 1, overflow: 'hidden' },
});

/** A browser's screens do not slide, so Home need not wait for the code that slides them. */
function StillStack(props) {
  const { descriptors, render, state } = useNavigationBuilder(
    StackRouter,
    props,
  );
  return render(
    <View style={styles.stack}>
      {state.routes.map(({ key }, place) => {
        const isCovered = place !== state.index;
        return (
          <View
            aria-hidden={isCovered}
            key={key}
            style={[StyleSheet.absoluteFill, isCovered && styles.covered]}
          >
            {descriptors[key].render()}
          </View>
        );
      })}
    </View>,
  );
}

export default createNavigatorFactory(StillStack)();

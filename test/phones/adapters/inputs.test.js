import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import DateTimeInput from '../../../app/src/device/DateTimeInput.js';
import KeyboardScroll from '../../../app/src/device/KeyboardScroll.js';
import { phone } from '../../support/phone/index.js';

const SHOWN = new Date(2027, 0, 5, 21, 30);
const CHOSEN = new Date(2027, 0, 2, 1, 15);

const styles = StyleSheet.create({ form: { paddingBottom: 24 } });

const changesAfter = {
  async android(onChange) {
    phone.offerDateTime(CHOSEN);
    fireEvent.press(screen.getByRole('button', { name: 'When: date' }));
    fireEvent.press(screen.getByRole('button', { name: 'When: time' }));
    await waitFor(() => expect(onChange).toHaveBeenCalledTimes(2));
    return [[new Date(2027, 0, 2, 21, 30)], [new Date(2027, 0, 5, 1, 15)]];
  },
  ios() {
    fireEvent(screen.getByLabelText('When'), 'change', {
      nativeEvent: { timestamp: CHOSEN.getTime() },
    });
    return [[CHOSEN]];
  },
};

test("the platform's picker reports a Date", async () => {
  const onChange = jest.fn();
  render(<DateTimeInput label="When" onChange={onChange} value={SHOWN} />);

  const expected = await changesAfter[Platform.OS](onChange);

  expect(onChange.mock.calls).toEqual(expected);
});

test('the keyboard-aware view keeps its padding and scrolls on request', () => {
  const ref = createRef();
  render(<KeyboardScroll contentContainerStyle={[styles.form]} ref={ref} />);
  const { instance, props } = screen.UNSAFE_getByType(ScrollView);
  instance.getScrollResponder.mockReturnValue({ scrollTo: instance.scrollTo });

  ref.current.scrollTo({ y: 300 });

  expect(StyleSheet.flatten(props.contentContainerStyle).paddingBottom).toBe(
    24,
  );
  expect(instance.scrollTo).toHaveBeenCalledWith({
    animated: true,
    x: 0,
    y: 300,
  });
});

import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import ScreenGuard from '../src/common/ScreenGuard.js';

const Stack = createStackNavigator();

afterEach(() => jest.restoreAllMocks());

test('a screen that throws says so, and can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('Broken');
    return <Text>Mended</Text>;
  }
  render(
    <NavigationContainer>
      <Stack.Navigator screenLayout={ScreenGuard}>
        <Stack.Screen component={Fragile} name="Fragile" />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  expect(
    await screen.findByText('This screen could not be shown'),
  ).toBeTruthy();

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Mended')).toBeTruthy();
});

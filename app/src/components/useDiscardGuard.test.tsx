import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppProviders } from '../AppProviders';
import { Button } from './Button';
import { useDiscardGuard } from './useDiscardGuard';

const Stack = createStackNavigator();
const navigationRef = createNavigationContainerRef();

function EditedForm() {
  const { discardSheet, allowLeaving } = useDiscardGuard(true);
  function save() {
    allowLeaving();
    navigationRef.goBack();
  }
  return (
    <>
      <Button label="Save" onPress={save} />
      {discardSheet}
    </>
  );
}

function renderEditedForm() {
  render(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Form" component={EditedForm} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: AppProviders },
  );
}

beforeEach(() => jest.useFakeTimers());

describe('useDiscardGuard', () => {
  it.each([
    ['Keep editing', 'Form'],
    ['Discard', 'List'],
  ])('after going back, %s leads to the %s route', async (buttonName, expectedRouteName) => {
    renderEditedForm();
    act(() => navigationRef.goBack());

    fireEvent.press(await screen.findByRole('button', { name: buttonName }));

    expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRouteName);
  });

  it('leaves without asking after allowLeaving', () => {
    renderEditedForm();

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(navigationRef.getCurrentRoute()?.name).toBe('List');
  });
});

import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { ConfirmDialog, ReadAloudButton, Screen, Sheet, TextField } from '../../src/components/ui';
import { navigateTo } from '../../src/config/navigationRef';
import { fillField, pressButton } from '../support/jest/interactions';
import { renderScreen } from '../support/jest/renderScreen';

const NoteField = () => {
  const [text, setText] = useState('');
  return <TextField label="Note" value={text} onChangeText={setText} />;
};

const SheetScreen = ({ route }) => {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <Screen title="Exercises">
      <Sheet
        isVisible={isVisible}
        isDirty={route.params?.isDirty}
        title="Log"
        onClose={() => setIsVisible(false)}
      >
        <NoteField />
      </Sheet>
    </Screen>
  );
};

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

describe('Sheet', () => {
  test('hides the screen behind it from screen readers', () => {
    renderScreen(SheetScreen);

    expect(screen.queryByText('Exercises')).toBeNull();
  });

  test('keeps its state while the discard question covers it', async () => {
    renderScreen(SheetScreen, { params: { isDirty: true } });
    await fillField('Note', 'Stiff today');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Stiff today');
  });

  test("closes on Android's back button", () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    renderScreen(SheetScreen);
    const [, pressBack] = addListener.mock.lastCall;
    act(() => {
      pressBack();
    });

    expect(screen.getByText('Exercises')).toBeOnTheScreen();
  });

  test("leaves Android's back button to the app lock", () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    renderScreen(SheetScreen, { isLocked: true });
    const [, pressBack] = addListener.mock.lastCall;

    expect(pressBack()).toBe(false);
  });
});

test('Screen shows the Offline banner', () => {
  renderScreen(() => <Screen title="Exercises" />, { isOnline: false });

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('ReadAloudButton stops speaking when its screen is left', async () => {
  const speech = { speak: () => new Promise(() => {}), stop: jest.fn() };
  const SpeakingScreen = () => (
    <Screen title="Exercises">
      <ReadAloudButton text="Bend your knee." />
    </Screen>
  );
  renderScreen(SpeakingScreen, { device: { speech } });
  await pressButton('Read aloud');
  await pressButton('Back');

  expect(speech.stop).toHaveBeenCalledTimes(1);
});

test('TextField passes no boolean to the native accessibilityHint', () => {
  renderScreen(() => <TextField label="Note" errorText={false} />);

  expect(screen.getByLabelText('Note').props.accessibilityHint).toBeUndefined();
});

test('a multiline TextField leaves scrolling to its screen', () => {
  renderScreen(() => <TextField label="Note" multiline />);

  expect(screen.getByLabelText('Note')).toHaveProp('scrollEnabled', false);
});

test('ConfirmDialog hides when another screen opens', () => {
  renderScreen(() => <ConfirmDialog title="Sign this note?" confirmLabel="Sign" />, {
    routes: ['PatientDetail'],
  });
  act(() => navigateTo('PatientDetail'));

  expect(screen.queryByText('Sign this note?')).toBeNull();
});

import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

export const pressButton = async name => {
  const button = await screen.findByRole('button', { name });
  // fireEventAsync would await the handler, which stays pending while a confirmation is open.
  await act(async () => {
    fireEvent.press(button);
  });
};

export const fillField = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

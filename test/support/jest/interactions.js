import { fireEventAsync, screen } from '@testing-library/react-native';

export const pressButton = async name =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

export const fillField = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

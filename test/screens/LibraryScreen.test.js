import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setDoc, updateDoc } from 'firebase/firestore';
import { LIMITS } from '../../functions/domain/limits';
import { ownExerciseSchema } from '../../functions/domain/plans/schema';
import { Refusal } from '../../functions/domain/Refusal';
import LibraryExerciseScreen from '../../src/screens/therapist/LibraryExerciseScreen';
import LibraryScreen from '../../src/screens/therapist/LibraryScreen';
import { pressButton } from '../support/jest/interactions';
import { renderScreen } from '../support/jest/renderScreen';
import { THERAPIST } from '../support/jest/users';

const OWN_EXERCISE = ownExerciseSchema.cast({
  title: 'Hallway walk',
  instructions: 'Walk.',
  discipline: 'PT',
  sets: 1,
  reps: 4,
  timesPerWeek: 7,
  isArchived: false,
});

const renderAsTherapist = (Screen, options) =>
  renderScreen(Screen, {
    user: THERAPIST,
    documents: { 'exercises/walk': OWN_EXERCISE },
    ...options,
  });

const pickPhoto = async ({ byteCount, responses }) => {
  const imagePicker = { pickImage: async () => ({ base64: 'AAAA', byteCount }) };
  renderAsTherapist(LibraryExerciseScreen, {
    params: { exerciseId: 'walk' },
    device: { imagePicker },
    responses,
  });
  await pressButton('Edit');
  await pressButton('Choose photo');
};

describe('Library', () => {
  test('lists the therapist’s own exercises', async () => {
    renderAsTherapist(LibraryScreen);

    expect(await screen.findByText('Hallway walk')).toBeOnTheScreen();
  });

  test('lists the starter exercises offline', async () => {
    renderAsTherapist(LibraryScreen, { isOnline: false });

    expect(await screen.findByText('Heel slides')).toBeOnTheScreen();
  });

  test('Clear filters extends a search to the other disciplines', async () => {
    renderAsTherapist(LibraryScreen);
    fireEvent.changeText(screen.getByLabelText('Search exercises'), 'humming');
    await pressButton('Clear filters');

    expect(screen.getByText('1 exercise · All disciplines')).toBeOnTheScreen();
  });
});

describe('an exercise', () => {
  test('a copy of a starter exercise keeps its drawing and belongs to the therapist', async () => {
    renderAsTherapist(LibraryExerciseScreen, { params: { exerciseId: 'heel-slides' } });
    await pressButton('Copy and edit');
    await pressButton('Save exercise');

    await waitFor(() =>
      expect(setDoc).toHaveBeenCalledWith(
        expect.anything(),
        expect.objectContaining({ drawingId: 'heel-slides', ownerTherapistId: THERAPIST.id }),
      ),
    );
  });

  test('Archive sets isArchived', async () => {
    renderAsTherapist(LibraryExerciseScreen, { params: { exerciseId: 'walk' } });
    await pressButton('Archive');

    await waitFor(() =>
      expect(updateDoc).toHaveBeenCalledWith(
        { id: 'walk', path: 'exercises/walk' },
        { isArchived: true },
      ),
    );
  });

  test('a photo over 10 MB is refused on the phone', async () => {
    await pickPhoto({ byteCount: LIMITS.imageBytes + 1 });

    expect(await screen.findByText(/over 10 MB/)).toBeOnTheScreen();
  });

  test.each([
    ['notAnImage', /not an image/],
    ['imageFormatUnsupported', /JPEG, PNG or WebP/],
  ])('the refusal %s has its own message', async (reason, expectedText) => {
    await pickPhoto({
      byteCount: 3,
      responses: { 'images.uploadExercisePhoto': new Refusal(reason) },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

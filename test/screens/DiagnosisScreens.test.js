import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import ConditionInfoScreen from '../../src/screens/menu/ConditionInfoScreen';
import DiagnosesScreen from '../../src/screens/therapist/DiagnosesScreen';
import { renderScreen } from '../support/jest/renderScreen';
import { PATIENT, THERAPIST } from '../support/jest/users';

describe('DiagnosesScreen', () => {
  const renderSearch = searchText => {
    const codes = [];
    renderScreen(DiagnosesScreen, {
      user: THERAPIST,
      params: { patientId: PATIENT.id },
      responses: {
        'assessments.getDiagnoses': () => ({ patientName: PATIENT.name, codes: [...codes] }),
        'assessments.addDiagnosis': ({ code }) => codes.push(code),
      },
    });
    fireEvent.changeText(screen.getByLabelText('Add by name or ICD-10 code'), searchText);
  };

  test.each([
    ['left knee replacement', 'Z96.652'],
    ['e119', 'E11.9'],
  ])('a search for %j adds %s', async (searchText, code) => {
    renderSearch(searchText);

    fireEvent.press(await screen.findByLabelText(`Add ${code}`));

    expect(await screen.findByLabelText(`Remove ${code}`)).toBeOnTheScreen();
  });

  test('explains a category code', async () => {
    renderSearch('g20');

    expect(await screen.findByText(/G20 is a category/)).toBeOnTheScreen();
  });

  test('offers the current codes for a replaced one', async () => {
    renderSearch('M72.2');

    expect(await screen.findByText('Plantar fasciitis, left')).toBeOnTheScreen();
  });
});

describe('ConditionInfoScreen', () => {
  const renderCodes = (codes, language = 'en') =>
    renderScreen(ConditionInfoScreen, {
      user: { ...PATIENT, language },
      responses: { 'assessments.getDiagnoses': { codes } },
    });

  test("reads an article aloud in the patient's language", async () => {
    const { device } = renderCodes(['I69.320'], 'es');

    fireEvent.press(await screen.findByRole('button', { name: 'Leer en voz alta' }));

    await waitFor(() =>
      expect(device.speech.speak).toHaveBeenCalledWith(
        expect.stringMatching(/^Afasia\. Qué es\./),
        { language: 'es' },
      ),
    );
  });

  test('says when a code has no article', async () => {
    renderCodes(['E11.9']);

    expect(await screen.findByText(/We have no article about this/)).toBeOnTheScreen();
  });

  test('says when no diagnosis is recorded', async () => {
    renderCodes([]);

    expect(await screen.findByText('No condition recorded yet')).toBeOnTheScreen();
  });
});

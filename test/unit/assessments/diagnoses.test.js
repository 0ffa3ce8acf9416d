import {
  DIAGNOSES,
  formatDiagnosis,
  isKnownCategory,
  searchDiagnoses,
} from '../../../functions/domain/diagnoses';
import {
  ARTICLE_PREFIXES,
  findArticleId,
  groupCodesByArticle,
} from '../../../functions/domain/diagnoses/articles';
import { isWellFormedCode } from '../../../functions/domain/diagnoses/codes';
import { diagnosisSchema } from '../../../functions/domain/diagnoses/schema';
import en from '../../../src/assets/articles/en.json';
import es from '../../../src/assets/articles/es.json';

const CODES = DIAGNOSES.map(diagnosis => diagnosis.code);

describe('codes', () => {
  test.each([
    ['m5450', 'M54.50'],
    [' M54,50 ', 'M54.50'],
    ['g20a1', 'G20.A1'],
    ['QA0.0101', 'QA0.0101'],
    ['s83.511a', 'S83.511A'],
    ['R42.', 'R42'],
  ])('%j is stored as %s', (code, expectedCode) => {
    expect(diagnosisSchema.validateSync({ patientId: 'patient-1', code }).code).toBe(expectedCode);
  });

  test.each(['knee', '724.2', 'M5', 'M54.50000', ''])('%j is invalid', code => {
    expect(diagnosisSchema.isValidSync({ patientId: 'patient-1', code })).toBe(false);
  });

  test.each([
    ['M54.5', true],
    ['G20', true],
    ['M54.50', false],
    ['R42', false],
  ])('%s is a category: %s', (code, expected) => {
    expect(isKnownCategory(code)).toBe(expected);
  });

  test.each([
    ['R47.01', 'Afasia (R47.01)'],
    ['E11.9', 'E11.9'],
  ])('%s is formatted in Spanish as %s', (code, expectedText) => {
    expect(formatDiagnosis(code, 'es')).toBe(expectedText);
  });
});

describe('the list', () => {
  test('has at least 150 distinct codes', () => {
    expect(new Set(CODES).size).toBeGreaterThanOrEqual(150);
  });

  test('has no malformed code and no category', () => {
    expect(CODES.filter(code => !isWellFormedCode(code) || isKnownCategory(code))).toEqual([]);
  });

  test.each([
    ['left knee replacement', ['Z96.652']],
    ['ciatica lumbar derecho', ['M54.41']],
    ['m545', ['M54.50', 'M54.51', 'M54.59']],
    ["bell's", ['G51.0']],
  ])('a search for %j finds %j', (query, expectedCodes) => {
    expect(searchDiagnoses(query).map(diagnosis => diagnosis.code)).toEqual(expectedCodes);
  });
});

describe('articles', () => {
  test.each([
    ['Z96.651', 'kneeReplacement'],
    ['Z96.611', 'jointSurgery'],
    ['I69.320', 'aphasia'],
    ['I69.351', 'stroke'],
    ['M75.01', 'frozenShoulder'],
    ['E11.9', null],
  ])('%s has the article %s', (code, expectedId) => {
    expect(findArticleId(code)).toBe(expectedId);
  });

  test('codes with one article are grouped', () => {
    expect(groupCodesByArticle(['R26.81', 'E11.9', 'Z91.81'])).toEqual([
      { articleId: 'balance', codes: ['R26.81', 'Z91.81'] },
      { articleId: null, codes: ['E11.9'] },
    ]);
  });

  test.each(Object.entries({ en, es }))(
    'every article has all its sections in %s',
    (language, articles) => {
      const text = expect.stringMatching(/\w/);
      const completeArticle = {
        title: text,
        overview: text,
        selfCare: text,
        outlook: text,
        whenToGetHelp: text,
      };

      expect(articles).toEqual(
        Object.fromEntries(Object.keys(ARTICLE_PREFIXES).map(id => [id, completeArticle])),
      );
    },
  );
});

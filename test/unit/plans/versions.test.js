import { planFormSchema } from '../../../functions/domain/plans/schema.js';
import { buildClosingFields, buildPlanContent } from '../../../functions/domain/plans/versions.js';

const FIRST_DATE = '2027-02-01';
const EDIT_DATE = '2027-02-11';

const createItem = (exerciseId, fields) => ({
  exerciseId,
  sets: 2,
  reps: 10,
  timesPerWeek: 3,
  ...fields,
});

const buildVersion = ({ activePlan = null, today = FIRST_DATE, steps = ['Lift.'], ...fields }) => {
  const input = planFormSchema.cast({
    clientId: `plan-${today}`,
    items: [createItem('bridge'), createItem('squat')],
    ...fields,
  });
  const exercises = input.items.map(({ exerciseId }) => ({
    text: { en: { title: exerciseId, steps, stopWhen: '', words: [] } },
    drawingId: null,
  }));
  return buildPlanContent({ input, exercises, activePlan, today });
};

const buildEdit = fields =>
  buildVersion({ activePlan: buildVersion({}), today: EDIT_DATE, ...fields });

describe('dates', () => {
  test('a first plan may start later', () => {
    expect(buildVersion({ startDate: '2027-03-01' }).effectiveFrom).toBe('2027-03-01');
  });

  test('a past start date does not put earlier days in force', () => {
    expect(buildVersion({ startDate: '2027-01-15' }).effectiveFrom).toBe(FIRST_DATE);
  });

  test('an edit takes effect on the day of the save and keeps the start date', () => {
    expect(buildEdit({})).toMatchObject({ startDate: FIRST_DATE, effectiveFrom: EDIT_DATE });
  });

  test('an edit cannot postpone a plan in force', () => {
    expect(() => buildEdit({ startDate: '2027-03-01' })).toThrow('planAlreadyStarted');
  });

  test('an edit can move a plan that has not started', () => {
    const plan = buildEdit({
      activePlan: buildVersion({ startDate: '2027-03-01' }),
      startDate: '2027-02-20',
    });
    expect(plan.items[0].firstPrescribedDate).toBe('2027-02-20');
  });

  test('an end date in the past is refused', () => {
    expect(() => buildEdit({ endDate: '2027-02-10' })).toThrow('planEndInPast');
  });

  test('a closed version was last in force yesterday', () => {
    expect(buildClosingFields('superseded', EDIT_DATE).effectiveTo).toBe('2027-02-10');
  });

  test('only a new item gets a new first prescribed date', () => {
    const { items } = buildEdit({ items: [createItem('lunge'), createItem('squat', { sets: 3 })] });
    expect(items.map(item => item.firstPrescribedDate)).toEqual([EDIT_DATE, FIRST_DATE]);
  });
});

describe('changes', () => {
  const editBridge = fields => ({ items: [createItem('bridge', fields), createItem('squat')] });

  test('a first plan is "created"', () => {
    expect(buildVersion({}).changes).toEqual([{ kind: 'created' }]);
  });

  test('an identical version has none', () => {
    expect(buildEdit({}).changes).toEqual([]);
  });

  test.each([
    ['added', { items: ['lunge', 'bridge', 'squat'].map(id => createItem(id)) }],
    ['removed', { items: [createItem('squat')] }],
    ['order', { items: [createItem('squat'), createItem('bridge')] }],
    ['precautions', { precautions: 'No kneeling.' }],
    ['endDate', { endDate: '2027-04-01' }],
  ])('reports only "%s"', (expectedKind, fields) => {
    expect(buildEdit(fields).changes.map(change => change.kind)).toEqual([expectedKind]);
  });

  test.each([
    ['amount', editBridge({ holdSec: 5 })],
    ['timesPerWeek', editBridge({ timesPerWeek: 7 })],
    ['side', editBridge({ side: 'left' })],
    ['note', editBridge({ note: 'Slowly.' })],
    ['exercise', { steps: ['Lower.'] }],
  ])('reports the edited "%s" of an item', (expectedField, fields) => {
    expect(buildEdit(fields).changes[0]).toMatchObject({
      kind: 'edited',
      title: { en: 'bridge', es: 'bridge' },
      fields: [expectedField],
    });
  });
});

import { deleteDoc, setDoc } from 'firebase/firestore';
import {
  DEFAULT_SETTINGS,
  isReminderDue,
  MUTABLE_GROUPS,
  setGroupEnabled,
} from '../../../functions/domain/notifications/settings';
import { PUSH_KINDS } from '../../../functions/domain/push';
import { registerPush, unregisterPush } from '../../../src/api/pushRegistration';
import { configureRuntime } from '../../../src/config/runtime';
import { getPushDestination } from '../../../src/utils/pushDestination';
import { PATIENT, THERAPIST } from '../../support/jest/users';

const listKindsWithDestination = user =>
  Object.keys(PUSH_KINDS).filter(kind => getPushDestination({ kind, targetId: 'target' }, user));

describe('push kinds', () => {
  test('every kind opens a screen for some role', () => {
    const kinds = [PATIENT, THERAPIST].flatMap(listKindsWithDestination);
    expect(new Set(kinds)).toEqual(new Set(Object.keys(PUSH_KINDS)));
  });

  test.each([PATIENT, THERAPIST])('a $role can mute every kind that is on by default', user => {
    const groups = listKindsWithDestination(user)
      .filter(kind => kind !== 'exerciseReminder')
      .map(kind => PUSH_KINDS[kind].group);
    expect(new Set(MUTABLE_GROUPS[user.role])).toEqual(new Set(groups));
  });

  test('muting a group twice lists it once', () => {
    const settings = setGroupEnabled(DEFAULT_SETTINGS, 'plans', false);
    expect(setGroupEnabled(settings, 'plans', false).mutedGroups).toEqual(['plans']);
  });

  test('enabling a group keeps the others muted', () => {
    expect(
      setGroupEnabled({ mutedGroups: ['plans', 'visits'] }, 'plans', true).mutedGroups,
    ).toEqual(['visits']);
  });
});

describe('isReminderDue', () => {
  test.each([
    [9, 'America/Los_Angeles', '2027-02-09T16:59Z', false],
    [9, 'America/Los_Angeles', '2027-02-09T17:00Z', true],
    [9, 'America/Los_Angeles', '2027-02-09T18:00Z', false],
    [0, 'America/New_York', '2027-02-09T05:30Z', true],
    // 02:00 does not exist on this date.
    [2, 'America/New_York', '2027-03-14T07:00Z', true],
  ])('hour %i in %s at %s is %s', (hour, timeZone, time, expected) => {
    expect(isReminderDue(hour, timeZone, Date.parse(time))).toBe(expected);
  });
});

describe('device tokens', () => {
  let pushGateway;

  beforeEach(() => {
    jest.clearAllMocks();
    pushGateway = {
      register: jest.fn(async () => ({ token: 'token/1', platform: 'ios' })),
      unregister: jest.fn(async () => {}),
    };
    configureRuntime({ backend: { db: {} }, pushGateway });
  });

  afterEach(() => jest.useRealTimers());

  test('registering twice writes the same document', async () => {
    await registerPush(PATIENT.id);
    await registerPush(PATIENT.id);

    const [firstReference] = setDoc.mock.calls[0];
    expect(setDoc).toHaveBeenLastCalledWith(firstReference, {
      userId: PATIENT.id,
      token: 'token/1',
      platform: 'ios',
    });
  });

  test('denied permission saves no token', async () => {
    pushGateway.register.mockResolvedValue(null);

    expect(await registerPush(PATIENT.id)).toEqual({ isAllowed: false });
    expect(setDoc).not.toHaveBeenCalled();
  });

  test('unregistering deletes the token and stops the gateway', async () => {
    await registerPush(PATIENT.id);
    await unregisterPush();

    expect(deleteDoc).toHaveBeenCalledWith(setDoc.mock.calls[0][0]);
    expect(pushGateway.unregister).toHaveBeenCalled();
  });

  test('unregistering offline resolves after two seconds', async () => {
    await registerPush(PATIENT.id);
    jest.useFakeTimers();
    deleteDoc.mockReturnValueOnce(new Promise(() => {}));
    pushGateway.unregister.mockReturnValueOnce(new Promise(() => {}));

    const result = unregisterPush();
    jest.advanceTimersByTime(2000);

    await expect(result).resolves.toBeUndefined();
  });
});

import consoleErrors from '../../../admin/errors.json';
import { ENTRIES, listKeys } from './resources';
import { scanSource } from './sourceKeys';

const app = scanSource('src');
const domain = scanSource('functions/domain');
const server = scanSource('functions/src');

/** `usedKeys` may contain "*" for a substituted part, and omit a plural suffix. */
const listUndefinedKeys = (usedKeys, entries) => {
  const definedKeys = listKeys(entries).map(key => key.replace(/_(one|other)$/, ''));
  return usedKeys.filter(usedKey => {
    const pattern = new RegExp(`^${usedKey.replaceAll('.', '\\.').replaceAll('*', '.+')}$`);
    return !definedKeys.some(key => pattern.test(key));
  });
};

test('the scan finds literal, conditional and template keys', () => {
  expect([...app.keys, ...server.keys]).toEqual(
    expect.arrayContaining([
      'record.privacy',
      'document.program.datesWithEnd',
      'record.report.ranges.*',
    ]),
  );
});

test('the scan finds thrown, validation, default and returned reasons', () => {
  expect([...server.reasons, ...domain.reasons]).toEqual(
    expect.arrayContaining(['recordTooLarge', 'reportDatesReversed', 'busy', 'recipientLeftTeam']),
  );
});

test('every key that the app uses has a text', () => {
  expect(listUndefinedKeys([...app.keys, ...domain.keys], ENTRIES.app.en)).toEqual([]);
});

test('every key that the server uses has a text', () => {
  expect(listUndefinedKeys([...server.keys, ...domain.keys], ENTRIES.server.en)).toEqual([]);
});

test('every refusal reason has a sentence in the app or the console', () => {
  const keys = [app, domain, server]
    .flatMap(source => source.reasons)
    .filter(reason => !(reason in consoleErrors))
    .map(reason => `errors.${reason}`);
  expect(listUndefinedKeys(keys, ENTRIES.app.en)).toEqual([]);
});

import { act, screen } from '@testing-library/react-native';
import { Refusal } from '../../functions/domain/Refusal';
import { useActionPages, useActionQuery } from '../../src/api/hooks';
import { invalidateAllQueries } from '../../src/api/queryClient';
import { PagedList, QueryState, Text } from '../../src/components/ui';
import { pressButton } from '../support/jest/interactions';
import { renderScreen } from '../support/jest/renderScreen';

const ACTION_NAME = 'monitoring.listLogs';

const createPage = text => ({ items: [{ id: 'log-1', text }], nextCursor: null });

const RecordScreen = () => (
  <QueryState query={useActionQuery(ACTION_NAME)}>
    {({ items }) => <Text>{items[0].text}</Text>}
  </QueryState>
);

const ListScreen = () => (
  <PagedList
    query={useActionPages(ACTION_NAME)}
    renderItem={({ item }) => <Text>{item.text}</Text>}
  />
);

describe.each([
  ['QueryState', RecordScreen],
  ['PagedList', ListScreen],
])('%s', (_, Subject) => {
  const renderAndFailRefetch = async reason => {
    const getPage = jest
      .fn(async () => createPage('Pain 6'))
      .mockResolvedValueOnce(createPage('Pain 4'))
      .mockRejectedValueOnce(new Refusal(reason));
    renderScreen(Subject, { responses: { [ACTION_NAME]: getPage } });
    await screen.findByText('Pain 4');
    await act(invalidateAllQueries);
  };

  test('keeps the data beside the error of a failed refetch', async () => {
    await renderAndFailRefetch('unreachable');
    await screen.findByText(/could not reach/);
    expect(screen.getByText('Pain 4')).toBeOnTheScreen();
  });

  test('retries a failed refetch', async () => {
    await renderAndFailRefetch('unreachable');
    await pressButton('Retry');
    expect(await screen.findByText('Pain 6')).toBeOnTheScreen();
  });

  test('removes the data when access is denied', async () => {
    await renderAndFailRefetch('accessDenied');
    await screen.findByText(/access/i);
    expect(screen.queryByText('Pain 4')).toBeNull();
  });
});

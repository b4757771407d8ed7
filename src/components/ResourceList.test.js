import { act, screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../test/app/helpers/renderComponent';
import { createNetworkError } from '../api/ApiError';
import { clearResources, invalidateResources } from '../stores/resourceCache';
import { usePagedResource } from '../stores/usePagedResource';
import { AppText, ResourceList } from '.';

function InvoiceList({ fetchPage }) {
  return (
    <ResourceList
      resource={usePagedResource('invoices', fetchPage)}
      empty={<AppText>No invoices</AppText>}
      renderItem={({ item }) => <AppText>{item.title}</AppText>}
    />
  );
}

function createPageFetcher(titles) {
  return jest.fn(async (cursor = '0') => {
    const index = Number(cursor);
    return {
      items: titles
        .slice(index, index + 1)
        .map(title => ({ id: index, title })),
      nextCursor: index + 1 < titles.length ? String(index + 1) : null,
    };
  });
}

beforeEach(clearResources);

test('shows the empty state for a list without items', async () => {
  renderComponent(<InvoiceList fetchPage={createPageFetcher([])} />);

  expect(await screen.findByText('No invoices')).toBeVisible();
});

test('loads the next page when the end is in view', async () => {
  renderComponent(
    <InvoiceList fetchPage={createPageFetcher(['May', 'April'])} />,
  );

  expect(await screen.findByText('April')).toBeOnTheScreen();
});

test('asks for no more items at the end of the last page', async () => {
  const resource = {
    data: { items: [{ id: 1 }], nextCursor: null },
    updatedAt: null,
    loadMore: jest.fn(),
  };

  renderComponent(
    <ResourceList
      resource={resource}
      renderItem={() => <AppText>May</AppText>}
    />,
  );

  await screen.findByText('May');
  expect(resource.loadMore).not.toHaveBeenCalled();
});

test('refreshes every loaded page', async () => {
  const titles = ['May', 'April'];
  renderComponent(<InvoiceList fetchPage={createPageFetcher(titles)} />);
  await screen.findByText('April');

  titles[1] = 'April, paid';
  await act(() => invalidateResources('invoices'));

  expect(screen.getByText('April, paid')).toBeOnTheScreen();
});

test('offers a retry when the first page fails', async () => {
  const fetchPage = createPageFetcher(['May']);
  fetchPage.mockRejectedValueOnce(createNetworkError('timeout'));
  renderComponent(<InvoiceList fetchPage={fetchPage} />);

  await userEvent.press(
    await screen.findByRole('button', { name: 'Try again' }),
  );

  expect(await screen.findByText('May')).toBeOnTheScreen();
});

test('says when it was last updated after a failed refresh', async () => {
  const fetchPage = createPageFetcher(['May']);
  renderComponent(<InvoiceList fetchPage={fetchPage} />);
  await screen.findByText('May');

  fetchPage.mockRejectedValueOnce(createNetworkError('timeout'));
  await act(() => invalidateResources('invoices'));

  expect(screen.getByText(/^Offline · last updated \d\d:\d\d$/)).toBeVisible();
});

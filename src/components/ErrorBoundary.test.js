import { screen } from '@testing-library/react-native';
import { AppText } from '.';
import { pressButton } from '../../test/app/helpers/interactions';
import { renderComponent } from '../../test/app/helpers/renderComponent';
import { getResource, setResource } from '../stores/resourceCache';
import ErrorBoundary from './ErrorBoundary';

function Greeting() {
  return <AppText>{getResource('home')?.customer.name ?? 'Loading'}</AppText>;
}

test('recovers from a render error that cached data caused', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  setResource('home', { customer: null });
  renderComponent(
    <ErrorBoundary>
      <Greeting />
    </ErrorBoundary>,
  );

  await pressButton('Restart the app');

  expect(screen.getByText('Loading')).toBeVisible();
});

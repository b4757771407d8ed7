import { render, screen } from '@testing-library/react-native';
import RemoteImage from './RemoteImage';

it('sends the bearer header in a source array, as Android requires', () => {
  render(
    <RemoteImage
      testID="photo"
      uri="https://api.example/photos/1"
      token="abc"
    />,
  );

  expect(screen.getByTestId('photo')).toHaveProp('source', [
    {
      uri: 'https://api.example/photos/1',
      headers: { Authorization: 'Bearer abc' },
    },
  ]);
});

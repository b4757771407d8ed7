import { fireEvent, render, screen } from '@testing-library/react-native';
import WebView from './WebView';

// The library ships no mock.
jest.mock('react-native-webview', () => ({
  WebView: require('react-native').View,
}));

function renderWebView(props) {
  render(<WebView uri="https://api.example/store" title="Store" {...props} />);
  return screen.getByLabelText('Store');
}

it('passes on the string that the page posts', () => {
  const onMessage = jest.fn();

  fireEvent(renderWebView({ onMessage }), 'message', {
    nativeEvent: { data: 'connected' },
  });

  expect(onMessage).toHaveBeenCalledWith('connected');
});

it('reports an HTTP error with its status code', () => {
  const onError = jest.fn();

  fireEvent(renderWebView({ onError }), 'httpError', {
    nativeEvent: { statusCode: 410 },
  });

  expect(onError).toHaveBeenCalledWith({ statusCode: 410 });
});

it.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'reports the event %s as an error without a status code',
  eventName => {
    const onError = jest.fn();

    fireEvent(renderWebView({ onError }), eventName, {
      preventDefault: jest.fn(),
    });

    expect(onError).toHaveBeenCalledWith({});
  },
);

import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { renderComponent } from '../../test/app/helpers/renderComponent';
import WebView from './WebView';

const mockGoBack = jest.fn();

// The library ships no mock.
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ goBack: mockGoBack }));
      return <View {...props} />;
    },
  };
});

beforeEach(() => mockGoBack.mockClear());

function renderWebView(props) {
  renderComponent(
    <WebView uri="https://api.example/store" title="Store" {...props} />,
  );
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

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    function pressBack(navigationState) {
      fireEvent(renderWebView(), 'navigationStateChange', navigationState);
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    }

    it('opens the previous page', () => {
      pressBack({ canGoBack: true });

      expect(mockGoBack).toHaveBeenCalledTimes(1);
    });

    it('is left to the navigator on the first page', () => {
      pressBack({ canGoBack: false });

      expect(mockGoBack).not.toHaveBeenCalled();
    });
  });
}

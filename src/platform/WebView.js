import { useRef, useState } from 'react';
import { WebView as NativeWebView } from 'react-native-webview';
import { useAndroidBack } from '../utils/useAndroidBack';

export default function WebView({ uri, title, onLoadEnd, onError, onMessage }) {
  const webViewRef = useRef(null);
  const [canGoBack, setCanGoBack] = useState(false);
  useAndroidBack(canGoBack, () => webViewRef.current.goBack());

  function handleLoadError(event) {
    // Suppresses the library's untranslated error page.
    event.preventDefault();
    onError?.({});
  }

  return (
    <NativeWebView
      ref={webViewRef}
      source={{ uri }}
      accessibilityLabel={title}
      // No store or vendor cookie is left for the next customer on this phone.
      incognito
      onNavigationStateChange={state => setCanGoBack(state.canGoBack)}
      onLoadEnd={() => onLoadEnd?.()}
      onError={handleLoadError}
      onHttpError={({ nativeEvent }) =>
        onError?.({ statusCode: nativeEvent.statusCode })
      }
      onContentProcessDidTerminate={() => onError?.({})}
      onRenderProcessGone={() => onError?.({})}
      onMessage={({ nativeEvent }) => onMessage?.(nativeEvent.data)}
    />
  );
}

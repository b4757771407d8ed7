import { WebView as NativeWebView } from 'react-native-webview';

export default function WebView({
  uri,
  title,
  onLoadStart,
  onLoadEnd,
  onError,
  onMessage,
}) {
  function handleLoadError(event) {
    // Suppresses the library's untranslated error page.
    event.preventDefault();
    onError?.({});
  }

  return (
    <NativeWebView
      source={{ uri }}
      accessibilityLabel={title}
      // No store or vendor cookie is left for the next customer on this phone.
      incognito
      onLoadStart={() => onLoadStart?.()}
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

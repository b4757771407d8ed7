import { useEffectEvent, useLayoutEffect, useRef } from 'react';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/** Gives every same-origin page of the frame a ReactNativeWebView object. */
function installBridge(frame, postMessage) {
  // contentDocument is null for a cross-origin page and a removed frame.
  const frameWindow = frame.contentDocument?.defaultView;
  if (!frameWindow) {
    return;
  }
  frameWindow.ReactNativeWebView = { postMessage };
  // A task queued during pagehide runs after the next page's window has been
  // created and before its scripts.
  frameWindow.onpagehide = () =>
    window.scheduler.postTask(() => installBridge(frame, postMessage), {
      priority: 'user-blocking',
    });
}

function getStatusCode(frame) {
  const framePerformance = frame.contentDocument?.defaultView.performance;
  return framePerformance?.getEntriesByType('navigation')[0]?.responseStatus;
}

export default function WebView({ uri, title, onLoadEnd, onError, onMessage }) {
  const frameRef = useRef(null);
  const handleMessage = useEffectEvent(message => onMessage?.(message));

  useLayoutEffect(() => {
    installBridge(frameRef.current, message => handleMessage(message));
  }, [uri]);

  function handleLoad() {
    const statusCode = getStatusCode(frameRef.current);
    if (statusCode >= 400) {
      onError?.({ statusCode });
    }
    onLoadEnd?.();
  }

  return (
    <iframe
      key={uri}
      ref={frameRef}
      src={uri}
      title={title}
      style={FRAME_STYLE}
      onLoad={handleLoad}
    />
  );
}

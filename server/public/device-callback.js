// Outside the app's web view there is no bridge, and the sign-in connects nothing.
window.ReactNativeWebView?.postMessage(
  `device-callback:${document.currentScript.dataset.message}`,
);

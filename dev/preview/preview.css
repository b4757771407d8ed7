@font-face {
  font-family: 'PlusJakartaSans-Medium';
  src: url('../../src/assets/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('../../src/assets/fonts/PlusJakartaSans-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  background: #d9d6cf;
  text-rendering: geometricPrecision;
}

* {
  scrollbar-width: none;
}

/* Fields draw their own focus border. */
#root input,
#root textarea {
  outline: none;
}

/* As on a phone, a multiline field grows with its text. */
#root textarea {
  field-sizing: content;
}

#phone {
  position: relative;
  max-width: 430px;
  height: 100dvh;
  margin: auto;
  overflow: clip;
}

#root {
  display: flex;
  height: 100%;
  user-select: none;
}

#status-bar,
#home-indicator {
  position: absolute;
  left: 50%;
  border-radius: 99px;
  translate: -50%;
  pointer-events: none;
}

#status-bar {
  top: 10px;
  width: 96px;
  height: 26px;
  background: black;
}

#home-indicator {
  bottom: 8px;
  width: 120px;
  height: 4px;
  background: gray;
}

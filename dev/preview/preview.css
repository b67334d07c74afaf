@font-face {
  font-family: 'Inter-Regular';
  src: url('/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Literata-Regular';
  src: url('/fonts/Literata-Regular.ttf');
}

@font-face {
  font-family: 'Literata-SemiBold';
  src: url('/fonts/Literata-SemiBold.ttf');
}

@font-face {
  font-family: 'Literata-Bold';
  src: url('/fonts/Literata-Bold.ttf');
}

@font-face {
  font-family: 'Lucide';
  src: url('@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: light-dark(#f8f6f1, #121316);
}

/* CSS keeps a flex item as wide as its longest word, and a phone's layout does not. */
[dir] {
  min-width: 0;
}

/* A phone draws no focus ring around the scrim of a modal. */
[aria-modal] [aria-hidden='true'] {
  outline: none;
}

#root {
  display: flex;
}

#root:has(> .phone-frame) {
  align-items: center;
  justify-content: center;
  background: light-dark(#e4e0d6, #282b31);
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #1b1a17;
  border-radius: 36px;
  box-shadow: 0 16px 48px rgb(0 0 0 / 25%);
}

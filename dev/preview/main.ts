/** Narrower windows, which include portrait tablets, show the app without a frame. */
const FRAME_MIN_WINDOW_WIDTH = 1000;

/** An iframe gives the app a phone's window dimensions and contains its modals. */
function renderPhoneFrame(rootElement: HTMLElement) {
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = 'Wortfarbe';
  frame.src = window.location.href;
  rootElement.append(frame);
}

const rootElement = document.getElementById('root') as HTMLElement;
if (window.innerWidth >= FRAME_MIN_WINDOW_WIDTH) {
  renderPhoneFrame(rootElement);
} else {
  const { renderApp } = await import('./renderApp');
  await renderApp(rootElement);
}

export {};

import { render, screen } from '@testing-library/react-native';

import { WebVideoPlayer } from './web-video-player';

// The real one needs its native module.
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderPlayer() {
  const onEvent = jest.fn();
  render(<WebVideoPlayer videoId="aaaaaaaaaaa" startSeconds={0} onEvent={onEvent} />);
  return { webView: screen.root.props, onEvent };
}

test.each([
  ['its own page', { url: 'https://app.uchikomi.taiko/', isTopFrame: true }, true],
  [
    "the player's frame",
    { url: 'https://www.youtube.com/embed/aaaaaaaaaaa', isTopFrame: false },
    true,
  ],
  [
    'a link, on iOS',
    { url: 'https://www.youtube.com/watch?v=aaaaaaaaaaa', isTopFrame: true },
    false,
  ],
  ['another app, on Android', { url: 'intent://watch' }, false],
])('loading %s (%j) is allowed: %s', (_, request, isAllowed) => {
  expect(renderPlayer().webView.onShouldStartLoadWithRequest(request)).toBe(isAllowed);
});

test.each([
  ['onError'],
  ['onRenderProcessGone'],
  ['onContentProcessDidTerminate'],
  ['onNavigationStateChange'],
])('%s away from the player is a failure', (handler) => {
  const { webView, onEvent } = renderPlayer();

  webView[handler]({ url: 'https://m.youtube.com/' });

  expect(onEvent).toHaveBeenCalledWith({ type: 'failed', failure: 'broken' });
});

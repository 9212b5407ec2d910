import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';

import { readPlayerMessage } from '@/lib/video/player-messages';
import { isPlayerPage, PAGE_URL, playerControls, playerPage } from '@/lib/video/player-page';
import type { VideoPlayerProps } from '@/services/video';

export function WebVideoPlayer({
  videoId,
  startSeconds,
  ref,
  onEvent,
}: VideoPlayerProps): ReactNode {
  const webView = useRef<WebView>(null);
  useImperativeHandle(
    ref,
    () => playerControls((script) => webView.current?.injectJavaScript(script)),
    [],
  );
  const fail = (): void => onEvent({ type: 'failed', failure: 'broken' });

  return (
    <WebView
      ref={webView}
      source={{ html: playerPage(videoId, startSeconds), baseUrl: PAGE_URL }}
      style={{ backgroundColor: 'black' }}
      scrollEnabled={false}
      allowsInlineMediaPlayback
      allowsPictureInPictureMediaPlayback={false}
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType="deny"
      // An address that failed this list would be opened outside the app, without asking.
      originWhitelist={['*']}
      // Only iOS asks about the player's own frames, and only iOS sets `isTopFrame`.
      onShouldStartLoadWithRequest={({ url, isTopFrame }) =>
        isTopFrame === false || isPlayerPage(url)
      }
      // Android lets a navigation through if the answer above takes over 250 ms.
      onNavigationStateChange={({ url }) => {
        if (url.startsWith('http') && !isPlayerPage(url)) fail();
      }}
      // Without a handler, iOS loads a link that asks for a new window over the player.
      onOpenWindow={() => undefined}
      onMessage={({ nativeEvent }) => {
        const event = readPlayerMessage(nativeEvent.data);
        if (event) onEvent(event);
      }}
      onError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  );
}

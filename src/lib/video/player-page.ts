import type { VideoControls } from '@/services/video';

import { isVideoId } from './video-link';

/**
 * The provider refuses a page with no referrer, and asks that it be the app's id. Nothing loads it.
 */
const ORIGIN = 'https://app.uchikomi.taiko';
export const PAGE_URL = `${ORIGIN}/`;

const PROGRESS_MS = 100;

export function isPlayerPage(url: string): boolean {
  return url === PAGE_URL || url === 'about:blank';
}

/** A page around the standard embed, because the player tells only its IFrame API of errors. */
export function playerPage(videoId: string, startSeconds: number): string {
  if (!isVideoId(videoId)) throw new Error('Not a video id');
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body, #frame { display: block; margin: 0; width: 100%; height: 100%; background: #000 }</style>
<div id="frame"></div>
<script>
  var player;
  var lastTime;
  function send(name, value) {
    window.ReactNativeWebView.postMessage(JSON.stringify({ name: name, value: value }));
  }
  function sendTime() {
    var time = player.getCurrentTime();
    if (time !== lastTime) send('time', time);
    lastTime = time;
  }
  function onYouTubeIframeAPIReady() {
    player = new YT.Player('frame', {
      videoId: '${videoId}',
      playerVars: { playsinline: 1, fs: 0, rel: 0, start: ${Math.floor(startSeconds)}, origin: '${ORIGIN}' },
      events: {
        onReady: function () {
          send('ready', player.getAvailablePlaybackRates());
          setInterval(sendTime, ${PROGRESS_MS});
        },
        onStateChange: function (event) { send('state', event.data); },
        onError: function (event) { send('error', event.data); }
      }
    });
  }
  var api = document.createElement('script');
  api.src = 'https://www.youtube.com/iframe_api';
  api.onerror = function () { send('error', 0); };
  document.head.appendChild(api);
</script>`;
}

/** Controls that work by running scripts in the page. */
export function playerControls(run: (script: string) => void): VideoControls {
  // iOS needs a script to end in a plain value.
  const call = (method: string): void => run(`player.${method}; true;`);
  return {
    play: () => call('playVideo()'),
    pause: () => call('pauseVideo()'),
    seek: (positionMs) => call(`seekTo(${positionMs / 1000}, true)`),
    setRate: (rate) => call(`setPlaybackRate(${rate})`),
  };
}

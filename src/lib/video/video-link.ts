export type VideoAddress = { videoId: string; startSeconds: number | null };

/** Far more than any link with its title and description. */
const LONGEST_PASTE = 10_000;

/**
 * A run of the characters that a link is written in. Other punctuation is left to the prose.
 * Accented, Greek and Cyrillic letters count, so that a look-alike host stays in one piece.
 */
const WORD = /[\w\-.:/?#@$&+;=%\\\u00c0-\u024f\u0370-\u04ff]+/g;
/** What a word may have before its link, as in "8/15:https://…", unless it is another address. */
const LEAD_IN = /^(?![^/:]*\.[a-z]+\/)(?:.*?https?:\/\/|.*?[:;](?!\/))/i;
const CLOSING_PUNCTUATION = /[.:;?]{1,10}$/;
const LINK = /^(?:(?:www|m|music)\.)?(youtu\.be|youtube(?:-nocookie)?\.com)\/([^?&#]*)(.*)$/i;

/** These stand where an id would, and are as long as one. */
const NOT_IDS = ['videoseries', 'live_stream'];

export function isVideoId(value: unknown): value is string {
  return typeof value === 'string' && /^[\w-]{11}$/.test(value) && !NOT_IDS.includes(value);
}

/** Reads "90", "90s" or "1h2m3s". */
function secondsOf(time: string): number | null {
  const match = /^(?:(\d{1,6})h)?(?:(\d{1,6})m)?(?:(\d{1,6})(?:\.\d+)?s?)?$/i.exec(time);
  if (!match?.[0]) return null;
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

function readLink(word: string): VideoAddress | null {
  const match = LINK.exec(word.replace(LEAD_IN, '').replace(CLOSING_PUNCTUATION, ''));
  if (!match) return null;
  const [, host, path, rest] = match;
  // People join parameters with any of these, and web pages with "&amp;".
  const parameters = new URLSearchParams(rest.replace(/[?#]|&amp;/g, '&'));
  const [page, subpage] = path.split('/');

  let videoId: string | null = null;
  if (host.toLowerCase() === 'youtu.be') videoId = page;
  else if (page === 'watch') videoId = parameters.get('v');
  else if (['shorts', 'live', 'embed'].includes(page)) videoId = subpage;

  const time = parameters.get('t') ?? parameters.get('start') ?? '';
  return isVideoId(videoId) ? { videoId, startSeconds: secondsOf(time) } : null;
}

/** The first link to a single video in pasted text. */
export function findVideoLink(text: string): VideoAddress | null {
  if (text.length > LONGEST_PASTE) return null;
  // Folds full-width characters, and drops the invisible ones that chat apps add.
  const words =
    text
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .match(WORD) ?? [];
  return words.map(readLink).find((address) => address !== null) ?? null;
}

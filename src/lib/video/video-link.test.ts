import * as fc from 'fast-check';

import { findVideoLink } from './video-link';

const ID = 'aB3_x-Z9q0-';

const FORMS = [
  'https://www.youtube.com/watch?v=ID',
  'http://m.youtube.com/watch?app=desktop&list=PL123&v=ID&index=2',
  'music.youtube.com/watch?v=ID&si=abc',
  'HTTPS://WWW.YouTube.com/watch/?feature=share&amp;v=ID',
  'youtube.com/shorts/ID?feature=share',
  'https://www.youtube.com/live/ID/',
  'https://www.youtube-nocookie.com/embed/ID',
  'https://youtu.be/ID?si=abc',
  'Youtu.be/ID',
];

const SURROUNDINGS = [
  'LINK',
  '  LINK\r\n',
  'Tokyo Ondo 2026/8/15 - YouTube\nLINK',
  '東京音頭はこちらLINKです。',
  '「LINK」',
  '盆踊り 8/15：LINK',
  'LINK！1:30から',
  'LINK,https://youtu.be/bbbbbbbbbbb',
  'Practise this (LINK).',
  'Ondo:LINK, please!',
  '<iframe src="LINK"></iframe>',
  '\uFEFF\u200ELINK\u200B',
  'https://example.com/songs and LINK',
];

const fullWidth = (text) =>
  text.replace(/[!-~]/g, (char) => String.fromCharCode(char.charCodeAt(0) + 0xfee0));

test.each(FORMS)('%s is a video link', (form) => {
  expect(findVideoLink(form.replace('ID', ID))).toEqual({ videoId: ID, startSeconds: null });
});

test('any id is found in any form, among any text, at either width', () => {
  const parts = [
    fc.stringMatching(/^[\w-]{11}$/),
    fc.constantFrom(...FORMS),
    fc.constantFrom(...SURROUNDINGS),
    fc.boolean(),
  ];
  fc.assert(
    fc.property(...parts, (id, form, surroundings, isFullWidth) => {
      const text = surroundings.replace('LINK', form.replace('ID', id));
      expect(findVideoLink(isFullWidth ? fullWidth(text) : text)?.videoId).toBe(id);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['?t=90', 90],
  ['?si=x&t=90s', 90],
  ['?t=1h2m3s', 3723],
  ['#t=1m', 60],
  ['&t=15', 15],
  ['?start=30', 30],
  ['?t=30～1:00', 30],
  ['?t=0', 0],
  ['?t=soon', null],
  ['?t=-5', null],
])('%s has the start time %s', (ending, startSeconds) => {
  expect(findVideoLink(`youtu.be/${ID}${ending}`)).toEqual({ videoId: ID, startSeconds });
});

test.each([
  '',
  ID,
  'https://www.youtube.com/playlist?list=PL123456789',
  'https://www.youtube.com/embed/videoseries?list=PL123',
  'https://www.youtube.com/embed/live_stream?channel=UC123',
  'https://www.youtube.com/@taikogroup1',
  `https://www.youtube.com/channel/${ID}`,
  `https://youtu.be/${ID}x`,
  `https://youtu.be/${ID.slice(1)}`,
  `https://notyoutube.com/watch?v=${ID}`,
  `https://youtube.com.example.com/watch?v=${ID}`,
  `https://youtube.com@example.com/watch?v=${ID}`,
  `https://example.com/youtu.be/${ID}`,
  `https://example.com/?next=https://youtu.be/${ID}`,
  `https://éyoutube.com/watch?v=${ID}`,
])('"%s" is not a video link', (text) => {
  expect(findVideoLink(text)).toBeNull();
});

test('a paste of over 10,000 characters is refused', () => {
  expect(findVideoLink(`youtu.be/${ID} ${'x'.repeat(10_000)}`)).toBeNull();
});

test('whatever follows a link, only a clean id and a whole number come out', () => {
  fc.assert(
    fc.property(fc.constantFrom('', '?t=', '/'), fc.string(), (joint, junk) => {
      const address = findVideoLink(`youtu.be/${ID}${joint}${junk}`);
      expect(address ? `${address.videoId} ${address.startSeconds ?? 0}` : 'none').toMatch(
        /^([\w-]{11} \d+|none)$/,
      );
    }),
  );
});

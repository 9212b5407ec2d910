import * as fc from 'fast-check';

import { wavFileName } from './file-name';

const anyName = fc.oneof(
  fc.string({ minLength: 1, maxLength: 60, size: 'max' }),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 100, size: 'max' }),
);

test.each([
  ['宵の提灯', '宵の提灯.wav'],
  ['100% matsuri #2', '100% matsuri #2.wav'],
  ['6/8 [v2]', '6_8 _v2_.wav'],
  ['../x', '__x.wav'],
  ['🥁'.repeat(60), `${'🥁'.repeat(60)}.wav`],
])('%s is exported as %s', (name, fileName) => {
  expect(wavFileName(name)).toBe(fileName);
});

test('no name can hide its file, leave its folder or upset Android', () => {
  fc.assert(
    fc.property(
      anyName,
      (name) => void expect(wavFileName(name)).toMatch(/^(?!\.)[^/\\[\]|\0]+\.wav$/),
    ),
  );
});

test('no name is too long for the file system', () => {
  fc.assert(
    fc.property(
      anyName,
      (name) => void expect(Buffer.byteLength(wavFileName(name))).toBeLessThanOrEqual(255),
    ),
  );
});

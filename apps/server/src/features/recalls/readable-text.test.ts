import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { plainText, sentenceWriter } from './readable-text.ts';
import { recallTitle } from './title.ts';

const asSentences = sentenceWriter(['Jeep', 'Grand Cherokee']);

test.each([
  ['GO TO <A HREF=HTTP://EXAMPLE.GOV>EXAMPLE.GOV</A> .', 'GO TO EXAMPLE.GOV.'],
  ['One.<br>Two &amp; three.<P>', 'One. Two & three.'],
  ['At <5 mph or >40 mph', 'At <5 mph or >40 mph'],
  ['The driver\ufffds  seat\0 \x1a', 'The driver’s seat'],
])('plain text of %j', (raw, text) => {
  expect(plainText(raw)).toBe(text);
});

test.each([
  [
    'EXAMPLE MOTORS, INC. IS RECALLING 2011 JEEP GRAND CHEROKEE VEHICLES WITH 3.6L ENGINES. THE ABS LAMP MAY STAY OFF.',
    'Example motors, inc. is recalling 2011 Jeep Grand Cherokee vehicles with 3.6L engines. The ABS lamp may stay off.',
  ],
  [
    'RECALL L23 BEGAN ON MAY 3, 2011. DEALERS WILL REPLACE THE 2ND WIRELESS IGNITION NODE (WIN) FROM JUNE.',
    'Recall L23 began on May 3, 2011. Dealers will replace the 2nd wireless ignition node (WIN) from June.',
  ],
  ['The ORC may FAIL. Dealers will fix it.', 'The ORC may FAIL. Dealers will fix it.'],
])('sentences of %j', (raw, text) => {
  expect(asSentences(raw)).toBe(text);
});

test('sentences differ from their source in case alone', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z0-9 .,()"/-]*$/), (text) => {
      expect(asSentences(text).toUpperCase()).toBe(text);
    }),
    { seed: 573 },
  );
});

test.each([
  [['AIR BAGS:FRONTAL:DRIVER SIDE:INFLATOR MODULE'], 'Air bags: inflator module'],
  [['SERVICE BRAKES, HYDRAULIC:ANTILOCK/TRACTION CONTROL:CONTROL UNIT/MODULE'], 'Brakes: control unit or module'],
  [['BACK OVER PREVENTION: SENSING SYSTEM: CAMERA'], 'Rear view: camera'],
  [['SUSPENSION:REAR'], 'Suspension'],
  [['POWER TRAIN', 'POWER TRAIN:DRIVELINE:DRIVESHAFT'], 'Powertrain: driveshaft'],
  [['STEERING', 'ENGINE AND ENGINE COOLING:EXHAUST SYSTEM'], 'Engine, steering'],
  [['UNKNOWN OR OTHER', ''], 'Safety recall'],
])('title of %j', (components, title) => {
  expect(recallTitle(components)).toBe(title);
});

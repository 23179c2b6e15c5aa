import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readCoordinates, writeCoordinates } from './coordinates';

const read = (text) => {
  const { place, error } = readCoordinates(text);
  return place ? writeCoordinates(place) : error;
};

test('coordinates are read in the forms that people copy', () => {
  for (const text of [
    '34.1808, -118.3090',
    ' 34.1808,-118.309\n',
    '34.1808\t-118.309',
    '(34.18080000000001, −118.309)',
    '+34.1808; -118.309',
    '34,1808, -118,3090',
    '34,1808 -118,3090',
    '34.1808° N, 118.3090° W',
    '34.1808n 118.309w',
    '118.309 West 34.1808 North',
    `34°10'50.9"N 118°18'32.4"W`,
    '34°10′50.9″N, 118°18′32.4″W',
    `34° 10' 50.9", -118° 18' 32.4"`,
    'N 34° 10.848 W 118° 18.540',
    'Latitude: 34.1808 Longitude: -118.309',
    'lng: -118.309, lat: 34.1808',
    'geo:34.1808,-118.309;u=35',
    'geo:0,0?q=34.1808,-118.309(Base)',
    'https://www.google.com/maps/@34.1808,-118.309,15z',
    'https://www.google.com/maps/place/Lot/@34.2,-118.4,12z/data=!3m1!8m2!3d34.1808!4d-118.309',
    'https://www.google.com/maps/search/?api=1&query=34.1808%2C-118.309',
    'Base camp https://maps.apple.com/?sll=30,-100&ll=34.1808,-118.309&q=Pin',
    'https://www.openstreetmap.org/?mlat=34.1808&mlon=-118.309#map=12/34.2/-118.4',
    'https://www.openstreetmap.org/#map=12/34.1808/-118.309',
  ])
    assert.equal(read(text), '34.1808, -118.3090', text);
  assert.equal(read('13,144'), '13.0000, 144.0000');
  assert.equal(read('14.27 S 170.7 W'), '-14.2700, -170.7000');
});

test('what is not a place gets a message naming the cause', () => {
  assert.match(read('https://maps.app.goo.gl/abc123'), /holds no coordinates/);
  assert.match(read('-118.309, 34.1808'), /Latitude comes first/);
  assert.match(read('34, -218'), /Longitude runs/);
  for (const text of ['', '34.18', '10 Main St, 91', '34 N 118 N', `34°70' N 118°0' W`, '1.2.3 4'])
    assert.match(read(text), /like 34.1808/, text);
});

test('any place reads back as it was written', () => {
  const degrees = (max) => fc.integer({ min: -max * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      const text = writeCoordinates({ lat, lon });
      assert.equal(read(text), text);
    }),
    { seed: 7 },
  );
});

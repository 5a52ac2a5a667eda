import { parseCoordinate } from '../utils/coordinates.util';

it.each([
  '25.2048, 55.2708',
  ' 25.2048 55.2708\n',
  '25.2048,55.2708',
  '(25.2048, 55.2708)',
  '25,2048; 55,2708',
  '25,2048, 55,2708',
  '\u200F٢٥٫٢٠٤٨، ٥٥٫٢٧٠٨',
  '25.2048° N, 55.2708° E',
  '55.2708e 25.2048n',
  `25°12'17.3"N 55°16'14.9"E`,
  '25°12′17.3″N, 55°16′14.9″E',
  'geo:25.2048,55.2708',
  'https://maps.example.com/?q=25.2048%2C55.2708',
  'https://maps.example.com/place/Souq/@25.1,55.1,17z/data=!3d25.2048!4d55.2708',
])('reads %j', text => {
  expect(parseCoordinate(text)).toEqual({
    lat: expect.closeTo(25.2048, 4),
    lng: expect.closeTo(55.2708, 4),
  });
});

it.each(['-23.5, -46.6', '23.5 S, 46.6 W'])(
  'reads %j as south and west',
  text => {
    expect(parseCoordinate(text)).toEqual({ lat: -23.5, lng: -46.6 });
  },
);

it.each(['', '25.2048', '25,20', '95.1, 55.2', '25.1, 55.2, 12', 'Gold Souq'])(
  'refuses %j',
  text => {
    expect(parseCoordinate(text)).toBeNull();
  },
);

import { parseAmount } from '../utils/amount.util';

const MAX_FILS = 1_000_000;

it.each([
  ['7.5', 750],
  [' 7,50 ', 750],
  ['٧٫٥٠', 750],
  ['۷،۵', 750],
  ['\u200F12', 1200],
  ['.25', 25],
  ['1.15', 115],
  ['1,000.50', 100_050],
  ['١٬٠٠٠', 100_000],
  ['10000', MAX_FILS],
])('reads %j as %i fils', (text, expectedFils) => {
  expect(parseAmount(text, MAX_FILS)).toEqual({ fils: expectedFils });
});

it.each([
  [' ', 'missing'],
  ['five', 'notNumber'],
  ['1.2.3', 'notNumber'],
  ['1e3', 'notNumber'],
  ['1,000', 'ambiguous'],
  ['1.005', 'tooManyDecimals'],
  ['0.00', 'notPositive'],
  ['-3', 'notPositive'],
  ['10000.01', 'tooLarge'],
])('refuses %j as %s', (text, expectedProblem) => {
  expect(parseAmount(text, MAX_FILS)).toEqual({ problem: expectedProblem });
});

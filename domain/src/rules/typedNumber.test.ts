import fc from 'fast-check';
import { readTypedNumber } from './typedNumber.ts';

const millilitres = (typed: string) => readTypedNumber(typed, 'millilitres');

test.each([
  [
    250,
    ['٢٥٠', '۲۵۰', '२५०', '\u200F٢٥٠٫٠', '250.0', '250,00', '250.', '0.25L', '0.250 l', '25 cl'],
  ],
  [2000, [' 2,000 ', '2.000', '2\u202F000 ml', '２０００', '2000ML', "2'000", '٢٬٠٠٠', '2.000,0']],
  [2000, ['2 L', '2l.', '2 litres', '2 Liter', '2ℓ', '2.0 l']],
  [2500, ['2.5 l', '2,5 l', '2,50 L', '٢٫٥٠٠ l', '٢،٥ l']],
  [500, ['.5 l', '5 dl']],
])('%i ml can be typed as %j', (value, spellings) => {
  expect(spellings.map(millilitres)).toEqual(spellings.map(() => ({ value })));
});

test('the digits and separators of every script give the same number', () => {
  const formats = Intl.supportedValuesOf('numberingSystem')
    .map(numberingSystem => new Intl.NumberFormat('en', { numberingSystem }))
    .filter(format => /^\p{Nd}$/u.test(format.format(1)));
  expect(formats.length).toBeGreaterThan(60);
  fc.assert(
    fc.property(fc.nat(99_999), value => {
      const read = formats.map(format => millilitres(format.format(value)).value);
      expect(new Set(read)).toEqual(new Set([value]));
    }),
    { seed: 1 },
  );
});

test('litres give their exact millilitres, unless the point could separate thousands', () => {
  fc.assert(
    fc.property(fc.nat(9999), fc.constantFrom('.', ','), (value, point) => {
      const isAmbiguous = value > 1000 && value % 10 !== 0;
      expect(millilitres(`${value / 1000} l`.replace('.', point))).toEqual(
        isAmbiguous ? { value: NaN, problem: expect.stringContaining('could mean') } : { value },
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['1.500 l', 'millilitres', '1.500 could mean 1.5 or 1500. Enter it in millilitres.'],
  ['2.5', 'millilitres', 'This is not a whole number of millilitres. For litres, add "l".'],
  ['0.250', 'millilitres', 'This is not a whole number of millilitres. For litres, add "l".'],
  ['250.5 ml', 'millilitres', 'This is not a whole number of millilitres.'],
  ['0.2505 l', 'millilitres', 'This is not a whole number of millilitres.'],
  ['2,5', 'points', 'This is not a whole number of points.'],
  ['64 fl oz', 'millilitres', 'Use ml or l here, not "fl oz".'],
  ['600 min', 'millilitres', 'Use ml or l here, not "min".'],
  ['60 ml', 'minutes', 'Use minutes here, not "ml".'],
  ['0.05 L', 'points', 'Use points here, not "L".'],
] as const)('%s in a field of %s is told its cause', (typed, unit, problem) => {
  expect(readTypedNumber(typed, unit)).toEqual({ value: NaN, problem });
});

test('a field takes its own unit', () => {
  expect(readTypedNumber('90 mins', 'minutes').value).toBe(90);
  expect(readTypedNumber('10 Points', 'points').value).toBe(10);
});

test.each(['', 'l', '.', '-5', '1e3', 'ten', '5²', '2½ l', '2 5', '1.2.3', '1,000,0', '1 l 500'])(
  '%j is no number',
  typed => expect(millilitres(typed)).toEqual({ value: NaN }),
);

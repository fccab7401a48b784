import { en } from './en';
import { nb } from './nb';

/** Lists `key:variable` for each interpolation, except `count`, which a singular can omit. */
function listVariables(resource: object, prefix = ''): string[] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [...value.matchAll(/{{(?!count\b)(\w+)/g)].map(([, name]) => `${prefix}${key}:${name}`)
      : listVariables(value, `${prefix}${key}.`),
  );
}

it('interpolates the same variables in both languages', () => {
  expect(new Set(listVariables(nb))).toEqual(new Set(listVariables(en)));
});

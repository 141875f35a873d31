import { matchesSearch } from './matchesSearch';

it.each([
  ['Resume builder', 'résumé', true],
  ['Resume builder', ' BUILD  resume ', true],
  ['Charge what it’s worth', "it's", true],
  ['Resume builder', '', true],
  ['Resume builder', 'resume logo', false],
])('matchesSearch(%j, %j) is %s', (text, searchText, expected) => {
  expect(matchesSearch(text, searchText)).toBe(expected);
});

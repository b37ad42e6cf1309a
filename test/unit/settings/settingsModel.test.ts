import {
  listAllCards,
  moveCard,
  setCardVisibility,
} from '../../../src/components/screens/Settings/settingsModel';

test('hidden cards follow the visible ones', () => {
  expect(listAllCards(['apps', 'cpu'])).toEqual([
    'apps',
    'cpu',
    'security',
    'ram',
    'storage',
    'battery',
    'sensors',
  ]);
});

test.each([
  [-1, ['ram', 'cpu', 'apps']],
  [-5, ['ram', 'cpu', 'apps']],
  [0, ['cpu', 'ram', 'apps']],
  [5, ['cpu', 'apps', 'ram']],
])('moving the middle card by %d gives %j', (indexOffset, expected) => {
  expect(moveCard(['cpu', 'ram', 'apps'], 'ram', indexOffset)).toEqual(
    expected,
  );
});

test('showing a visible card does not duplicate it', () => {
  expect(setCardVisibility(['cpu', 'ram'], 'ram', true)).toEqual([
    'cpu',
    'ram',
  ]);
});

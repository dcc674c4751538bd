import { compareByName, filterByName } from './text';

test('filterByName ignores case, accents and word order', () => {
  const items = [{ name: 'Rönö – Keskusta' }, { name: 'Keskusta' }];

  expect(filterByName(items, ' KESK  rono')).toEqual([items[0]]);
});

test('compareByName orders numbers by value', () => {
  const items = ['10 North', '2 South'].map(name => ({ id: name, name }));

  expect(items.sort(compareByName).map(item => item.name)).toEqual(['2 South', '10 North']);
});

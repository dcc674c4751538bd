import { buildNetwork, buildRoute, STOP_A, STOP_B } from '../../../test/builders';
import { searchNetwork } from '../../domain/mapContent';
import { listSearchItems } from './searchItems';

const stops = [
  { ...STOP_A, name: 'Harbour' },
  { ...STOP_B, name: 'Pier 48' },
];
const network = buildNetwork({ routes: [buildRoute({ name: '48 Harbour Line', stops })], stops });

test.each([
  ['harb', ['Stops', 'Routes']],
  ['48', ['Routes', 'Stops']],
])('the section with a name that starts with "%s" comes first', (query, expectedLabels) => {
  const items = listSearchItems(searchNetwork(network, query));

  expect(items.filter(item => item.kind === 'label').map(item => item.key)).toEqual(expectedLabels);
});

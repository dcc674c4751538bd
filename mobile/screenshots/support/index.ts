export * from '../../e2e/support';
export { captureScene } from './captureScene';
export { buildLongNameNetwork, LONG_ROUTE_NAME, LONG_STOP_NAME } from './longNameNetwork';

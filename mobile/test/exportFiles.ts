import { readExportFile, type ImportContent } from '../src/domain/exportFile/read';
import { writeExportFiles } from '../src/domain/exportFile/write';
import type { Network } from '../src/domain/network';
import { runSteps } from '../src/domain/steps';
import { TIMESTAMP } from './builders';

export function exportNetwork(network: Network, maxFileBytes?: number): string[] {
  const routes = [...network.routes.values()];
  return runSteps(writeExportFiles(network, routes, new Date(TIMESTAMP), maxFileBytes));
}

export function readExportText(text: string): ImportContent {
  return runSteps(readExportFile(text));
}

/** Returns what importing an export of `network` would read. */
export function toImportContent(network: Network): ImportContent {
  return readExportText(exportNetwork(network)[0]);
}

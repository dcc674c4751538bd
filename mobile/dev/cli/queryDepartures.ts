import { createInterface } from 'node:readline';
import { z } from 'zod';
import { findNextDepartures } from '../../src/domain/departures';
import { planImport } from '../../src/domain/exportFile/importPlan';
import { InputError } from '../../src/domain/InputError';
import { applyChanges, EMPTY_NETWORK, type Network } from '../../src/domain/network';
import { parseJson } from '../../src/store/json';
import { readImportFile } from '../../src/store/readImportFile';
import { runFileCommand } from './runCommand';

const querySchema = z.object({
  stopId: z.string().toLowerCase(),
  now: z.iso.datetime({ local: true, offset: true }).transform(text => new Date(text)),
  limit: z.int().min(0).default(5),
});

function answerQuery(network: Network, line: string): string {
  const { data: query, error } = querySchema.safeParse(parseJson(line));
  if (error) {
    throw new InputError(`Invalid query ${line}\n${z.prettifyError(error)}`);
  }
  const rows = findNextDepartures(network, query.stopId, query).map(departure => ({
    routeId: departure.route.id,
    tripId: departure.trip.id,
    stopIndex: departure.stopIndex,
    serviceDate: departure.serviceDate,
    minutes: departure.minutes,
    departsAt: new Date(departure.departsAt).toISOString(),
    isArrival: departure.isArrival,
  }));
  return JSON.stringify(rows);
}

void runFileCommand('npm run -s query-departures -- FILE < QUERIES', async file => {
  const content = await readImportFile(file);
  const options = { clashResolution: 'replace', includesHolidays: true } as const;
  const network = applyChanges(EMPTY_NETWORK, planImport(EMPTY_NETWORK, content, options));
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() !== '') {
      console.log(answerQuery(network, line));
    }
  }
});

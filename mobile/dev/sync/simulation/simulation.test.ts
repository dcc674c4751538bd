import type { Backend } from '../Backend';
import { SERVER_START_TIMEOUT_MS, startGoServer, type GoServer } from '../goServer';
import { createMemoryServer } from '../memoryServer';
import { runSimulation } from './runSimulation';

/** Returns the violations of the first seed that has any. */
async function findFailure(
  firstSeed: number,
  seedCount: number,
  backend?: Backend,
): Promise<string> {
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    const { violations } = await runSimulation(seed, backend);
    if (violations.length > 0) {
      return `Seed ${seed}: ${violations.join(' ')}`;
    }
  }
  return '';
}

test.each([1, 51, 101, 151])('50 seeds from %i pass on the in-memory server', async firstSeed => {
  expect(await findFailure(firstSeed, 50)).toBe('');
});

test('the simulation detects a server that omits conflict records', async () => {
  const server = createMemoryServer();
  const fetch = async (request: Request): Promise<Response> => {
    const response = await server.fetch(request);
    if (!request.url.includes('/sync') || !response.ok) {
      return response;
    }
    const page = await response.json();
    return Response.json({
      ...page,
      records: page.records.filter(({ kind }) => kind !== 'conflict'),
    });
  };

  expect(await findFailure(1, 20, { ...server, fetch })).toContain('is lost');
});

describe('the Go server', () => {
  let goServer: GoServer;

  beforeAll(async () => {
    goServer = await startGoServer();
  }, SERVER_START_TIMEOUT_MS);
  afterAll(() => goServer?.stop());

  test('passes seeds 201 to 208', async () => {
    expect(await findFailure(201, 8, goServer)).toBe('');
  });
});

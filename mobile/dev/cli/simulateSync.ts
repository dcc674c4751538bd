import { runSimulation } from '../sync/simulation/runSimulation';

const PROGRESS_SEED_INTERVAL = 500;

async function simulateSeeds(firstSeed: number, seedCount: number): Promise<void> {
  for (let index = 0; index < seedCount; index += 1) {
    const seed = firstSeed + index;
    const { steps, violations } = await runSimulation(seed);
    if (violations.length > 0) {
      console.error([...steps, '', ...violations, `Seed ${seed} failed.`].join('\n'));
      process.exitCode = 1;
      return;
    }
    if ((index + 1) % PROGRESS_SEED_INTERVAL === 0 || index + 1 === seedCount) {
      console.log(`Seeds ${firstSeed} to ${seed} passed.`);
    }
  }
}

const [firstSeed = NaN, seedCount = NaN] = process.argv.slice(2).map(Number);
if (Number.isInteger(firstSeed) && Number.isInteger(seedCount) && seedCount > 0) {
  void simulateSeeds(firstSeed, seedCount);
} else {
  console.error('Usage: npm run simulate-sync -- FIRST_SEED SEED_COUNT');
  process.exitCode = 1;
}

import { runSimulation } from './run-simulation';
import { Totals } from './simulation-context';

// SIMULATION_FIRST_SEED=1 SIMULATION_SEED_COUNT=1000 npx jest test/simulation
// runs other seeds and prints their totals.
const { SIMULATION_FIRST_SEED = '0', SIMULATION_SEED_COUNT } = process.env;
const DEFAULT_SEED_COUNT = 4;

const seeds = Array.from(
  { length: Number(SIMULATION_SEED_COUNT ?? DEFAULT_SEED_COUNT) },
  (_, index) => Number(SIMULATION_FIRST_SEED) + index,
);
const totals = new Totals();

afterAll(() => {
  if (SIMULATION_SEED_COUNT) {
    console.info(totals.counts);
  }
});

test.each(seeds)(
  'loses no record and converges on the server state with seed %i',
  async seed => {
    const { counts } = await runSimulation(seed);

    expect(counts.scanRecords).toBeGreaterThan(0);
    Object.entries(counts).forEach(entry => totals.addCount(...entry));
  },
);

test('repeats a run exactly from its seed', async () => {
  const firstTotals = await runSimulation(1);

  expect(await runSimulation(1)).toEqual(firstTotals);
});

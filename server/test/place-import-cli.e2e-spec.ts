import { spawnSync } from 'node:child_process';
import { buildNodeLine } from './support/place-builders.js';
import { usePlaceImportHarness } from './support/place-import-harness.js';

const CLI_ARGUMENTS = ['--import', '@swc-node/register/esm-register', 'src/places/import/import-places.cli.ts'];

const harness = usePlaceImportHarness();

const runCli = (...cliArguments: string[]) =>
  spawnSync(process.execPath, [...CLI_ARGUMENTS, ...cliArguments], {
    encoding: 'utf8',
    env: { ...process.env, ...harness.environment.variables, INIT_CWD: harness.environment.storageDirectory },
  });

describe('places:import', () => {
  it("prints the summary of a file in the caller's directory", async () => {
    await harness.writeInputFile('clean.geojsonseq', `${buildNodeLine()}\n${buildNodeLine({ '@id': 2, name: '' })}`);

    const { status, stdout } = runCli('clean.geojsonseq');

    expect(status).toBe(0);
    expect(stdout).toContain('1  added');
    expect(stdout).toContain('1  skipped: unnamed park or garden');
  });

  it('fails with the number of a malformed line', async () => {
    await harness.writeInputFile('truncated.geojsonseq', `${buildNodeLine()}\n{"type":`);

    const result = runCli('truncated.geojsonseq');

    expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(/^line 2: /m) });
  });

  it('fails with the path of a missing file', () => {
    const result = runCli('missing.txt');

    expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(/^cannot read .*missing\.txt: ENOENT/m) });
  });

  it('fails with its usage when no file is given', () => {
    const result = runCli();

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage: npm run places:import') });
  });
});

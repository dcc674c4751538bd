import { runFileCommand } from './runCommand';

afterEach(() => {
  jest.restoreAllMocks();
  process.exitCode = undefined;
});

test.each([
  ['a missing file', `${__dirname}/missing.csv`],
  ['a directory', __dirname],
])('runFileCommand refuses %s', async (_name, path) => {
  jest.replaceProperty(process, 'argv', ['node', 'tool', path]);
  const printError = jest.spyOn(console, 'error').mockImplementation();

  await runFileCommand('tool FILE', async () => {});

  expect(printError).toHaveBeenCalledWith(`FILE ${path} is not a readable file.`);
});

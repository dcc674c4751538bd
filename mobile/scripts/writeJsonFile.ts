import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';

/** Writes `value` in the repository's Prettier style, so that a generated file passes the lint. */
export async function writeJsonFile(filePath: string, value: unknown): Promise<void> {
  const options = { ...(await resolveConfig(filePath)), filepath: filePath };
  await writeFile(filePath, await format(JSON.stringify(value), options));
}

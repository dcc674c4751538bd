// Writes docs/export-file.schema.json from the zod schema that Import uses.
import path from 'node:path';
import { z } from 'zod';
import { exportFileSchema } from '../src/domain/exportFile/schema';
import { writeJsonFile } from './writeJsonFile';

const OUTPUT_PATH = path.resolve(__dirname, '../../docs/export-file.schema.json');

async function writeSchema(): Promise<void> {
  const schema = exportFileSchema.meta({
    title: 'Timepoint export file',
    description: 'Import also checks references and the order of times: see export-format.md.',
  });
  // The input side allows unknown fields, as Import does.
  const jsonSchema = z.toJSONSchema(schema, { io: 'input', target: 'draft-7' });
  await writeJsonFile(OUTPUT_PATH, jsonSchema);
}

void writeSchema();

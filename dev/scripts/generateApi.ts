/** Writes server/openapi.yaml and the app's API types. With --check, fails if either is stale. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import openapiTS, { astToString } from 'openapi-typescript';
import ts from 'typescript';

import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

const SCHEMA_PATH = path.join(SERVER_DIRECTORY, 'openapi.yaml');
const TYPES_PATH = path.join(ROOT_DIRECTORY, 'src/types/api.generated.ts');
const TYPES_HEADER = '// Generated from server/openapi.yaml by `npm run generate:api`.\n\n';

function generateSchema(): string {
  return execFileSync(PYTHON_PATH, ['manage.py', 'spectacular', '--validate', '--fail-on-warn'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DJANGO_SETTINGS_MODULE: 'config.settings.development' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

async function generateTypes(schema: string): Promise<string> {
  const nodes = await openapiTS(schema, {
    defaultNonNullable: false,
    transform: ({ format }) =>
      format === 'binary' ? ts.factory.createTypeReferenceNode('Blob') : undefined,
  });
  return TYPES_HEADER + astToString(nodes);
}

function assertFileContent(filePath: string, expectedContent: string): void {
  if (fs.readFileSync(filePath, 'utf8') !== expectedContent) {
    console.error(`${path.relative(ROOT_DIRECTORY, filePath)} is stale: run npm run generate:api`);
    process.exitCode = 1;
  }
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  const handleOutput = values.check ? assertFileContent : fs.writeFileSync;
  const schema = generateSchema();
  handleOutput(SCHEMA_PATH, schema);
  handleOutput(TYPES_PATH, await generateTypes(schema));
}

void main();

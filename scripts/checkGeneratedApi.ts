/** Fails if `npm run generate:api` changes a file, which means that the committed one was stale. */
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_FILES = [
  'server/openapi.json',
  'src/store/api/generatedApi.ts',
  'src/store/api/generatedLimits.ts',
  'src/store/api/generatedSocketTypes.ts',
];

const previousContents = GENERATED_FILES.map((file) => readFileSync(file, 'utf8'));
execFileSync('npm', ['run', '--silent', 'generate:api'], { stdio: 'inherit' });
const staleFiles = GENERATED_FILES.filter(
  (file, index) => readFileSync(file, 'utf8') !== previousContents[index],
);

assert(staleFiles.length === 0, `Stale, and now regenerated: ${staleFiles.join(', ')}`);
console.log('The OpenAPI file and the API client are current');

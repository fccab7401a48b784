/** Runs the generators, and fails if that changes the API contract's files or the migrations. */
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const API_FILES = [
  'server/openapi.json',
  'src/api/schema.d.ts',
  'src/api/constants.ts',
  'hub/src/contract/schema.d.ts',
  'hub/src/contract/constants.ts',
];

function checkApiFiles(): void {
  const previousContents = API_FILES.map((filePath) => readFileSync(filePath, 'utf8'));
  execSync('npm run generate:api');
  const staleFiles = API_FILES.filter(
    (filePath, index) => readFileSync(filePath, 'utf8') !== previousContents[index],
  );
  if (staleFiles.length > 0) {
    throw new Error(`Regenerated stale files; commit them: ${staleFiles.join(', ')}`);
  }
}

function checkMigrations(): void {
  // drizzle-kit exits with code 0 after an error too, so only its output shows the result.
  const output = execSync('npm run generate:migration --prefix server', { encoding: 'utf8' });
  if (!output.includes('No schema changes')) {
    throw new Error(`server/migrations does not match the table definitions:\n${output}`);
  }
}

checkApiFiles();
checkMigrations();
console.log('The generated files are up to date.');

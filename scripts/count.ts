// Reads a JSON array of cases on standard input and prints each one's figures.
import { readFileSync } from 'node:fs';
import { errorText } from '../src/core/errors';
import { countCases } from './count/count-cases';

try {
  const text = new TextDecoder().decode(readFileSync(0));
  console.log(JSON.stringify(countCases(text), null, 2));
} catch (error) {
  console.error(`count: ${errorText(error)}`);
  process.exitCode = 1;
}

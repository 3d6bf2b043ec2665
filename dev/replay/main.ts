import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseRecording } from './recording';
import { replay } from './replay';

async function main(files: string[]) {
  if (files.length === 0) {
    console.error('Usage: npm run -s replay -- FILE...');
    process.exitCode = 2;
  }
  for (const file of files) {
    try {
      // npm runs scripts from the project's root; INIT_CWD is where it was called.
      const csv = await readFile(resolve(process.env.INIT_CWD ?? '.', file));
      console.log(JSON.stringify(await replay(parseRecording(csv))));
    } catch (error) {
      console.error(`${file}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
}

void main(process.argv.slice(2));

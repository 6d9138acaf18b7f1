import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runCommand } from './runCommand';

interface PackageManifest {
  license: string;
  author?: string | { name: string };
  dependencies: Record<string, string>;
}

const OUTPUT_PATH = 'constants/licenses.json';
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;
/** Requires a year or the sign, which the wrapped lines of a license's terms do not begin with. */
const COPYRIGHT_PATTERN = /^Copyright (\(c\)|©|\d{4}).*/im;
const CONTACT_PATTERN = /\s*(<.*?>|\(http.*?\))/g;

async function readManifest(packageDirectory: string): Promise<PackageManifest> {
  return JSON.parse(await readFile(path.join(packageDirectory, 'package.json'), 'utf8'));
}

async function readCopyrightLines(packageDirectory: string): Promise<string[]> {
  const fileNames = await readdir(packageDirectory);
  const licenseTexts = await Promise.all(
    fileNames
      .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
      .map((fileName) => readFile(path.join(packageDirectory, fileName), 'utf8')),
  );
  return licenseTexts.flatMap((text) => COPYRIGHT_PATTERN.exec(text)?.[0] ?? []);
}

async function describePackage(name: string): Promise<Record<string, string | null>> {
  const packageDirectory = path.join('node_modules', name);
  const { license, author } = await readManifest(packageDirectory);
  const authorName = typeof author === 'string' ? author : author?.name;
  const copyright = (await readCopyrightLines(packageDirectory)).join('\n') || authorName;

  return { name, license, copyright: copyright?.replace(CONTACT_PATTERN, '') ?? null };
}

runCommand(async () => {
  const { dependencies } = await readManifest('.');
  const packages = await Promise.all(Object.keys(dependencies).map(describePackage));

  await writeFile(OUTPUT_PATH, `${JSON.stringify(packages, null, 2)}\n`);
});

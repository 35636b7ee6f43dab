// Collects the licenses of the app's dependencies and fonts for the About screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'src/screens/About/licenses.generated.json';
const FONT_LICENSE_DIRECTORY = 'assets/fonts/licenses';

interface License {
  name: string;
  spdxId: string;
  text: string;
}

function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8').replaceAll('\r', '').trim();
}

/** Joins hard-wrapped lines, which would break unevenly on a phone. */
function readLicenseText(filePath: string): string {
  return readText(filePath)
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readPackageLicense(name: string): License {
  const directory = path.join('node_modules', name);
  const spdxId: string = JSON.parse(
    readText(path.join(directory, 'package.json')),
  ).license;
  const fileName = readdirSync(directory)
    .sort()
    .find(entry => /^licen[cs]e/i.test(entry));
  return {
    name,
    spdxId,
    text: fileName
      ? readLicenseText(path.join(directory, fileName))
      : `https://spdx.org/licenses/${spdxId}`,
  };
}

function readFontLicense(fileName: string): License {
  return {
    name: path.parse(fileName).name,
    spdxId: 'OFL-1.1',
    text: readLicenseText(path.join(FONT_LICENSE_DIRECTORY, fileName)),
  };
}

const packageNames = Object.keys(
  JSON.parse(readText('package.json')).dependencies,
);
const licenses = [
  ...packageNames.map(readPackageLicense),
  ...readdirSync(FONT_LICENSE_DIRECTORY).sort().map(readFontLicense),
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);

import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

/** Writes `content` to `outputPath`, which is relative to the project root. */
export async function writeAsset(outputPath: string, content: string | Buffer): Promise<void> {
  await mkdir(dirname(outputPath), { recursive: true });
  await writeFile(outputPath, content);
  console.log(`${outputPath}: ${Buffer.byteLength(content)} bytes`);
}

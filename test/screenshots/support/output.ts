import fs from 'node:fs';
import path from 'node:path';
import type { Language } from '@camelbell/domain';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const VARIANTS = ['360', '430', 'tall', 'dark', 'console'] as const;

type Variant = (typeof VARIANTS)[number];

/** Names the files of one flow: `<language>-<variant>/<flowName>-<index>-<stateName>.png`. */
export class FlowOutput {
  private stateCount = 0;

  constructor(
    private readonly language: Language,
    private readonly flowName: string,
  ) {}

  /** An earlier run may have numbered the states differently. */
  removeOldFiles(): void {
    const fileNamePattern = new RegExp(`^${this.flowName}-\\d+-`);
    const directories = VARIANTS.map((variant) => this.getDirectory(variant));
    for (const directory of directories.filter(fs.existsSync)) {
      const fileNames = fs.readdirSync(directory).filter((name) => fileNamePattern.test(name));
      for (const fileName of fileNames) fs.rmSync(path.join(directory, fileName));
    }
  }

  /** Gives the state the next index. Returns the function that gets its path for a variant. */
  addState(stateName: string): (variant: Variant) => string {
    this.stateCount += 1;
    const index = String(this.stateCount).padStart(2, '0');
    const fileName = `${this.flowName}-${index}-${stateName}.png`;
    return (variant) => path.join(this.getDirectory(variant), fileName);
  }

  private getDirectory(variant: Variant): string {
    return path.join(OUTPUT_DIRECTORY, `${this.language}-${variant}`);
  }
}

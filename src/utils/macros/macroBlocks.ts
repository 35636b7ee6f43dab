import type { Step } from '../../types/macro';

/** An `if` step, with the `else` and the `end` that belong to it. */
export interface Block {
  ifIndex: number;
  elseIndex?: number;
  endIndex?: number;
}

export interface StepNesting {
  /** The number of blocks around the step. A block's own if, else and end are outside it. */
  depth: number;
  /** The block that an `if` opens, or else the innermost block that is open at the step. */
  block?: Block;
}

/** Returns the nesting of each step. Unbalanced steps are accepted. */
export function analyzeNesting(steps: readonly Step[]): StepNesting[] {
  const openBlocks: Block[] = [];
  return steps.map(({ type }, index) => {
    const depth = openBlocks.length;
    if (type === 'if') {
      openBlocks.push({ ifIndex: index });
    }
    const block = openBlocks.at(-1);
    if (block && type === 'else') {
      block.elseIndex ??= index;
      return { depth: depth - 1, block };
    }
    if (block && type === 'end') {
      block.endIndex = index;
      openBlocks.pop();
      return { depth: depth - 1, block };
    }
    return { depth, block };
  });
}

/** Returns the step at `index`, with the rest of its block if it is an `if` that has an `end`. */
export function getStepGroup<Item extends Step>(
  steps: readonly Item[],
  index: number,
): Item[] {
  const { block } = analyzeNesting(steps)[index];
  const endIndex = block?.ifIndex === index ? block.endIndex : undefined;
  return steps.slice(index, (endIndex ?? index) + 1);
}

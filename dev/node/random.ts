import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export interface Random {
  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number;
  pickElement<Element>(elements: readonly Element[]): Element;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Without a jump, consecutive seeds yield nearly equal first values.
  generator.unsafeJump?.();
  const pickInteger: Random['pickInteger'] = (min, max) =>
    unsafeUniformIntDistribution(min, max, generator);

  return {
    pickInteger,
    pickElement: <Element>(elements: readonly Element[]) =>
      elements[pickInteger(0, elements.length - 1)] as Element,
  };
}

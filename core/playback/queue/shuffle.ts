/** Returns a Fisher–Yates permutation of `values`, built inside out so that `values` is only read. */
export function shuffleValues<Value>(values: readonly Value[]): Value[] {
  const shuffledValues: Value[] = [];
  values.forEach((value, index) => {
    const swapIndex = Math.floor(Math.random() * (index + 1));
    shuffledValues.push(shuffledValues[swapIndex] ?? value);
    shuffledValues[swapIndex] = value;
  });
  return shuffledValues;
}

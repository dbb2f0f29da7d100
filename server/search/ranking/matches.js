// A list of matches is three parallel arrays, in order of the documents' numbers. A match's tier is the index in
// FIELDS of the last field that it needs, and its weight is its relevance.

const PAST_THE_END = 2 ** 30 - 1;

export function emptyMatches(length = 0) {
  const buffer = new ArrayBuffer(9 * length);
  return {
    numbers: new Int32Array(buffer, 0, length),
    tiers: new Uint8Array(buffer, 8 * length, length),
    weights: new Float32Array(buffer, 4 * length, length),
  };
}

export const cutTo = ({ numbers, tiers, weights }, length) => ({
  numbers: numbers.subarray(0, length),
  tiers: tiers.subarray(0, length),
  weights: weights.subarray(0, length),
});

export const sizeOf = (matches) => matches.numbers.length;

export const unweighted = ({ numbers, tiers }) => ({ numbers, tiers, weights: new Float32Array(numbers.length) });

/** The documents in either list, each in its better tier. */
export function either(a, b) {
  if (sizeOf(a) === 0 || sizeOf(b) === 0) return sizeOf(a) === 0 ? b : a;
  const { numbers: numbersA, tiers: tiersA, weights: weightsA } = a;
  const { numbers: numbersB, tiers: tiersB, weights: weightsB } = b;
  const result = emptyMatches(numbersA.length + numbersB.length);
  const { numbers, tiers, weights } = result;
  let size = 0;
  for (let i = 0, j = 0; i < numbersA.length || j < numbersB.length; size++) {
    const nextA = i < numbersA.length ? numbersA[i] : PAST_THE_END;
    const nextB = j < numbersB.length ? numbersB[j] : PAST_THE_END;
    if (nextA <= nextB) {
      numbers[size] = nextA;
      tiers[size] = nextA === nextB ? Math.min(tiersA[i], tiersB[j]) : tiersA[i];
      weights[size] = weightsA[i++] + (nextA === nextB ? weightsB[j++] : 0);
    } else {
      numbers[size] = nextB;
      tiers[size] = tiersB[j];
      weights[size] = weightsB[j++];
    }
  }
  return cutTo(result, size);
}

/** The documents in both lists, each in its worse tier. */
export function both(a, b) {
  const [sizeA, sizeB] = [sizeOf(a), sizeOf(b)];
  const result = emptyMatches(Math.min(sizeA, sizeB));
  let size = 0;
  for (let i = 0, j = 0; i < sizeA && j < sizeB;) {
    if (a.numbers[i] < b.numbers[j]) i++;
    else if (b.numbers[j] < a.numbers[i]) j++;
    else {
      result.numbers[size] = a.numbers[i];
      result.tiers[size] = Math.max(a.tiers[i], b.tiers[j]);
      result.weights[size++] = a.weights[i++] + b.weights[j++];
    }
  }
  return cutTo(result, size);
}

/** The matches for which `isKept(number, index)` holds. */
export function keep(matches, isKept) {
  const result = emptyMatches(sizeOf(matches));
  let size = 0;
  for (let index = 0; index < matches.numbers.length; index++) {
    if (isKept(matches.numbers[index], index)) {
      result.numbers[size] = matches.numbers[index];
      result.tiers[size] = matches.tiers[index];
      result.weights[size++] = matches.weights[index];
    }
  }
  return cutTo(result, size);
}

export function without(matches, { numbers: unwanted }) {
  if (unwanted.length === 0) return matches;
  let next = 0;
  return keep(matches, (number) => {
    while (next < unwanted.length && unwanted[next] < number) next++;
    return unwanted[next] !== number;
  });
}

/** Adds `factor` times the weights of `source` to those of the same documents in `target`, which it changes. */
export function addWeights(target, source, factor) {
  const [sizeOfTarget, sizeOfSource] = [sizeOf(target), sizeOf(source)];
  for (let i = 0, j = 0; i < sizeOfTarget && j < sizeOfSource;) {
    if (target.numbers[i] < source.numbers[j]) i++;
    else if (source.numbers[j] < target.numbers[i]) j++;
    else target.weights[i++] += factor * source.weights[j++];
  }
  return target;
}

export const scaled = (matches, factor) => (factor === 1 ? matches : addWeights(unweighted(matches), matches, factor));

export function everythingReadable({ readable, count }) {
  const matches = emptyMatches(count);
  for (let number = 0, size = 0; size < count; number++) if (readable[number]) matches.numbers[size++] = number;
  return matches;
}

// A list of matches is three parallel arrays, in order of the documents' numbers. A match's tier is the index in
// FIELDS of the last field that it needs, and its weight is its relevance.

export const emptyMatches = (length = 0) => ({
  numbers: new Int32Array(length),
  tiers: new Uint8Array(length),
  weights: new Float32Array(length),
});

export const cutTo = ({ numbers, tiers, weights }, length) => ({
  numbers: numbers.subarray(0, length),
  tiers: tiers.subarray(0, length),
  weights: weights.subarray(0, length),
});

export const sizeOf = (matches) => matches.numbers.length;

export const unweighted = ({ numbers, tiers }) => ({ numbers, tiers, weights: new Float32Array(numbers.length) });

function copy(from, index, to, position) {
  to.numbers[position] = from.numbers[index];
  to.tiers[position] = from.tiers[index];
  to.weights[position] = from.weights[index];
}

/** The documents in either list, each in its better tier. */
export function either(a, b) {
  const [sizeA, sizeB] = [sizeOf(a), sizeOf(b)];
  if (sizeA === 0 || sizeB === 0) return sizeA === 0 ? b : a;
  const result = emptyMatches(sizeA + sizeB);
  let size = 0;
  for (let i = 0, j = 0; i < sizeA || j < sizeB; size++) {
    if (j === sizeB || (i < sizeA && a.numbers[i] < b.numbers[j])) copy(a, i++, result, size);
    else if (i === sizeA || b.numbers[j] < a.numbers[i]) copy(b, j++, result, size);
    else {
      result.numbers[size] = a.numbers[i];
      result.tiers[size] = Math.min(a.tiers[i], b.tiers[j]);
      result.weights[size] = a.weights[i++] + b.weights[j++];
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
    if (isKept(matches.numbers[index], index)) copy(matches, index, result, size++);
  }
  return cutTo(result, size);
}

export function without(matches, { numbers: unwanted }) {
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

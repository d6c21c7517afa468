export function calculateSum(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function calculateQuantile(values, fraction) {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues[Math.min(values.length - 1, Math.floor(values.length * fraction))];
}

export function calculateMedian(values) {
  return calculateQuantile(values, 0.5);
}

export function countMatches(items, predicate) {
  return items.filter(predicate).length;
}

/** Returns the first item that has the largest value. */
export function findMaximum(items, getValue) {
  const values = items.map(getValue);
  return items[values.indexOf(values.reduce((a, b) => Math.max(a, b)))];
}

/** Splits `items` wherever `isBoundary(currentGroup, nextItem)` holds. */
export function splitSequence(items, isBoundary) {
  const groups = [];
  for (const item of items) {
    if (groups.length === 0 || isBoundary(groups.at(-1), item)) groups.push([item]);
    else groups.at(-1).push(item);
  }
  return groups;
}

/** Union-find over `items`, which are addressed by index. */
export function createDisjointSets(items) {
  const parents = Int32Array.from(items, (_, index) => index);
  function findRoot(index) {
    let current = index;
    while (parents[current] !== current) {
      // Path halving keeps later searches short.
      parents[current] = parents[parents[current]];
      current = parents[current];
    }
    return current;
  }
  return {
    joinItems(indexA, indexB) {
      parents[findRoot(indexA)] = findRoot(indexB);
    },
    listSets() {
      const sets = new Map();
      items.forEach((item, index) => {
        const root = findRoot(index);
        if (sets.has(root)) sets.get(root).push(item);
        else sets.set(root, [item]);
      });
      return [...sets.values()];
    }
  };
}

/**
 * Groups bounds that are linked, directly or through others, by `areLinked(upper, lower)`. Only
 * pairs at most `maxVerticalGap` apart are tested, which keeps a page of components near linear.
 */
export function groupBounds(boundsList, areLinked, maxVerticalGap = 0) {
  const sorted = boundsList.toSorted((a, b) => a.top - b.top);
  const sets = createDisjointSets(sorted);
  sorted.forEach((upper, upperIndex) => {
    for (let index = upperIndex + 1; index < sorted.length; index++) {
      if (sorted[index].top > upper.bottom + maxVerticalGap) break;
      if (areLinked(upper, sorted[index])) sets.joinItems(upperIndex, index);
    }
  });
  return sets.listSets();
}

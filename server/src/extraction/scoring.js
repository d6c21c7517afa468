// A score is the sum of the weights of some named features. It is the logarithm of the odds that a
// proposal is right.

/** Returns the names whose value is truthy. */
export const listFeatures = (conditions) =>
  Object.keys(conditions).filter((name) => conditions[name]);

/** Returns the names of the `patterns` that match `text`. */
export const matchFeatures = (patterns, text) =>
  Object.keys(patterns).filter((name) => patterns[name].test(text));

export const hasFeature = ({ features }, ...names) => names.some((name) => features.includes(name));

export const sumWeights = (features, weights) =>
  features.reduce((score, feature) => score + weights[feature], 0);

export const getProbability = (features, weights) =>
  1 / (1 + Math.exp(-sumWeights(features, weights)));

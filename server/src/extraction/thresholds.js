// Cutoffs on the probabilities that weights.js gives. They are not fitted.

export const THRESHOLDS = {
  /** The app checks a row by default from this confidence. */
  checked: 0.7,
  /** A date whose titles together are less likely is reported among the other dates. */
  candidate: 0.35,
  /** The same for a date outside a sentence, which is an event even when its title is illegible. */
  lineCandidate: 0.15,
  /** From this probability, another phrase of its sentence names the same event. */
  alias: 0.1,
  titleSuggestion: 0.02,
  item: 0.42,
  itemInTitle: 0.3,
  itemSuggestion: 0.06,
  /** A wrong suggestion that is at least a thing costs the parent little. */
  knownItemSuggestion: 0.003,
  /** From this probability, a statement gives an event its time, audience and notes. */
  link: 0.5
};

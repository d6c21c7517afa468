const DEADLINE_SUFFIX = /の?(?:申し?込み?)?(?:締め?切り?|〆切|提出|回答|申し込み)$/;
const VARIANT_WORD = /予備|練習|準備|予行|代休|振替|説明|前|\d/;

const getCore = (entry) => entry.title.replace(DEADLINE_SUFFIX, "");

function isSameOccasion(first, second) {
  const isSameDay = first.date.day === second.date.day && first.date.month === second.date.month;
  if (!isSameDay || first.kind !== second.kind || first.source.text === second.source.text)
    return false;
  const [shorter, longer] = [getCore(first), getCore(second)].sort((a, b) => a.length - b.length);
  return (
    shorter.length >= 2 &&
    longer.includes(shorter) &&
    !VARIANT_WORD.test(longer.replace(shorter, ""))
  );
}

/**
 * Gives one title to an event that is printed twice in different words, such as 秋の遠足 in a table
 * and 遠足 in an article, so that the shared steps merge the two. The more confident title wins.
 */
export function unifyTitles(entries) {
  const byConfidence = entries.toSorted((a, b) => b.confidence - a.confidence);
  return entries.map((entry) => {
    const twin = entry.endDate
      ? null
      : byConfidence.find((other) => other === entry || isSameOccasion(other, entry));
    return twin ? { ...entry, title: twin.title } : entry;
  });
}

// Characters of one shape, which only their context tells apart.
const GROUPS = ["ロ口□", "ー一-", "カ力", "エ工", "ト卜", "ニ二", "タ夕", "へヘ", "べベ", "ぺペ"];
const GROUPS_BY_CHARACTER = new Map(
  GROUPS.flatMap((group) => [...group].map((character) => [character, group]))
);

/** Returns a string of `character` and the characters of the same shape. */
export const getHomoglyphs = (character) => GROUPS_BY_CHARACTER.get(character) ?? character;

export const areHomoglyphs = (first, second) => getHomoglyphs(first) === getHomoglyphs(second);

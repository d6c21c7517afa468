import { useCallback, useState } from "react";

const MAX_OPEN_ROW_COUNT = 3;
const FOLD_GROUPS = ["dismissalOnly", "otherAudience", "pastOrHoliday"];

/** Marks the ends of each run of closed rows and of fold toggles, which share one card. */
function markCardEdges(items) {
  const isSameCard = (item, other) => item.type === other?.type && item.type !== "openRow";
  return items.map((item, index) => ({
    ...item,
    isFirst: !isSameCard(item, items[index - 1]),
    isLast: !isSameCard(item, items[index + 1])
  }));
}

/** Holds which of Review's `entries` are listed and open, and returns the list's items. */
export function useReviewList(entries) {
  const [isShortSheet] = useState(entries.length <= MAX_OPEN_ROW_COUNT);
  // The rows that needed attention when 要確認 was selected. They stay listed as they are resolved.
  const [attentionKeys, setAttentionKeys] = useState(null);
  const [isOpenByKey, setIsOpenByKey] = useState({});
  const [isUnfoldedByGroup, setIsUnfoldedByGroup] = useState({});
  const [revealRequest, setRevealRequest] = useState(null);

  const ownEntries = entries.filter(({ status }) => !status.foldGroup);
  const attentionEntries = entries.filter(({ status }) => status.needsAttention);

  const setRowOpen = useCallback((key, isOpen) => {
    setIsOpenByKey((current) => ({ ...current, [key]: isOpen }));
  }, []);

  function createRowItem(entry) {
    const { row, status } = entry;
    const isOpenAtFirst = attentionKeys !== null || (isShortSheet && !status.foldGroup);
    const isOpen = isOpenByKey[row.key] ?? isOpenAtFirst;
    return { key: row.key, type: isOpen ? "openRow" : "closedRow", entry };
  }

  function createFoldItems(group) {
    const groupEntries = entries.filter(({ status }) => status.foldGroup === group);
    if (groupEntries.length === 0) return [];
    const isUnfolded = isUnfoldedByGroup[group] ?? ownEntries.length === 0;
    // A checked row stays visible, because Register saves it, and so does one that is being edited.
    const visibleEntries = groupEntries.filter(
      ({ row, status }) => isUnfolded || status.isChecked || isOpenByKey[row.key]
    );
    return [
      { key: group, type: "fold", rowCount: groupEntries.length, isUnfolded },
      ...visibleEntries.map(createRowItem)
    ];
  }

  const items = attentionKeys
    ? entries.filter(({ row }) => attentionKeys.includes(row.key)).map(createRowItem)
    : [...ownEntries.map(createRowItem), ...FOLD_GROUPS.flatMap(createFoldItems)];

  function selectFilter(filter) {
    setAttentionKeys(filter === "all" ? null : attentionEntries.map(({ row }) => row.key));
    setIsOpenByKey({});
  }

  /** Opens a row and asks the list to scroll to it. */
  function revealRow(key) {
    if (!attentionKeys?.includes(key)) setAttentionKeys(null);
    setRowOpen(key, true);
    setRevealRequest({ key });
  }

  return {
    items: markCardEdges(items),
    filter: attentionKeys ? "attention" : "all",
    rowCount: entries.length,
    attentionCount: attentionEntries.length,
    setGroupUnfolded: (group, isUnfolded) =>
      setIsUnfoldedByGroup({ ...isUnfoldedByGroup, [group]: isUnfolded }),
    ...{ revealRequest, selectFilter, setRowOpen, revealRow }
  };
}

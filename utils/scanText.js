import { formatDate, toDateString } from "./dates";

export function describeScan({ createdAt, pagePaths, status, eventCount }, today) {
  const pageText = `${pagePaths.length}ページ`;
  return {
    title: `${formatDate(toDateString(new Date(createdAt)), today)}に撮影`,
    detail: status === "done" ? `${pageText}・予定${eventCount}件` : pageText
  };
}

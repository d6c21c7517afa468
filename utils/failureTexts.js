import { MAX_BATCH_INPUT_COUNT } from "./batch";
import { MAX_PDF_SIZE, MAX_TEXT_LENGTH } from "./sheetInputs";

const RETRY_LATER = "時間をおいて再試行してください。";
const RETAKE = "削除して撮り直してください。";
const DOWNLOAD_AGAIN = "もう一度ダウンロードしてから選んでください。";
const USE_SCREENSHOT = "スクリーンショットでお試しください。";

/** What the parent is told for each ReadError code. Stored scans keep their code, so remove none. */
export const READ_FAILURE_TEXTS = {
  // A stopped server and a weak signal look the same to the app.
  network: {
    message: "サーバーにつながりませんでした",
    detail: "サーバーか通信の不調です。時間をおいて再試行してください。"
  },
  loginPage: {
    message: "Wi-Fiのログインが必要なようです",
    detail: "ログインするか、Wi-Fiを切って再試行してください。"
  },
  timeout: { message: "時間内に読み取れませんでした", detail: RETRY_LATER },
  uploadStalled: {
    message: "送信に時間がかかりすぎました",
    detail: "電波のよい場所で再試行してください。"
  },
  serverTimeout: {
    message: "サーバーが時間切れになりました",
    detail: "時間をおくか、ページを減らして再試行してください。"
  },
  refused: { message: "しばらくしてから再試行してください", detail: "おたよりは残っています。" },
  quotaExceeded: {
    message: "しばらくしてから再試行してください",
    detail: "読み取りの回数が上限に達しました。おたよりは残っています。"
  },
  server: { message: "サーバーで問題が起きています", detail: RETRY_LATER },
  invalidRequest: {
    message: "サーバーが受け付けませんでした",
    detail: "端末の日付と時刻を確認して、再試行してください。"
  },
  tooManyEvents: {
    message: "予定が多すぎて読み取れません",
    detail: "ページや範囲を分けて読み取ってください。"
  },
  imageRejected: { message: "読み取れない画像がありました", detail: RETAKE },
  imageTooLarge: { message: "画像が大きすぎます", detail: RETAKE },
  requestTooLarge: { message: "大きすぎて送れませんでした", detail: "分けて読み取ってください。" },
  pageMissing: { message: "写真が見つかりません", detail: RETAKE },
  pdfMissing: { message: "PDFが見つかりません", detail: "削除して選び直してください。" },
  emptyPdf: { message: "PDFの中身が空です", detail: DOWNLOAD_AGAIN },
  undecodablePdf: { message: "PDFが壊れているようです", detail: DOWNLOAD_AGAIN },
  notPdf: { message: "PDFではないファイルです", detail: DOWNLOAD_AGAIN },
  encryptedPdf: { message: "パスワード付きのPDFです", detail: USE_SCREENSHOT },
  pdfTooLarge: { message: `PDFは${MAX_PDF_SIZE / 2 ** 20}MBまでです`, detail: USE_SCREENSHOT },
  pdfTooComplex: { message: "このPDFは複雑すぎます", detail: USE_SCREENSHOT },
  emptyText: { message: "文章が入っていません", detail: "おたよりの文章を貼り付けてください。" },
  textTooLong: {
    message: `文章は${MAX_TEXT_LENGTH.toLocaleString("ja-JP")}文字までです`,
    detail: "いくつかに分けて読み取ってください。"
  },
  storageFailed: {
    message: "読み取った内容を保存できませんでした",
    detail: "端末の空き容量を確認して、再試行してください。"
  }
};

const INPUT_PROBLEM_TEXTS = {
  ...READ_FAILURE_TEXTS,
  url: {
    message: "リンクの先は読み取れません",
    detail: "リンクを開いて、PDFや文章のほうを取り込んでください。"
  },
  unsupported: {
    message: "この種類のファイルは読み取れません",
    detail: "PDFか画像を選んでください。"
  },
  unreadable: {
    message: "ファイルを開けないか、保存できませんでした",
    detail: "端末の空き容量を確認するか、別の写真やファイルでお試しください。"
  },
  batchFull: {
    message: `一度に取り込めるのは${MAX_BATCH_INPUT_COUNT}枚までです`,
    detail: "残りは、この読み取りのあとでもう一度選んでください。"
  }
};

export function getReadFailureText(code) {
  return READ_FAILURE_TEXTS[code] ?? READ_FAILURE_TEXTS.server;
}

export function getInputProblemText(code) {
  return INPUT_PROBLEM_TEXTS[code];
}

/** Returns the dialog for the `problems` of one import, with each cause once. */
export function describeInputProblems(problems) {
  const causes = [...new Set(problems)].map(getInputProblemText);
  return {
    title: `${problems.length}件を取り込めませんでした`,
    message: causes.map(({ message, detail }) => `${message}。${detail}`).join("\n\n")
  };
}

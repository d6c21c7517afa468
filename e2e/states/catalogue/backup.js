import { readFileSync } from "node:fs";
import path from "node:path";

import { strToU8, zipSync } from "fflate";

import { chooseFile, patchFakes, pressButtons, suspendService } from "./steps";

const VALID_BACKUP = readFileSync(path.join(__dirname, "../../../test/fixtures/backup-v1.zip"));

function createBackup(manifestText) {
  return Buffer.from(zipSync({ "manifest.json": strToU8(manifestText) }, { level: 1 }));
}

/** Rewrites the manifest's size in the central directory, to declare 1 GB without storing it. */
function createOversizedBackup() {
  const DIRECTORY_SIGNATURE = "PK\x01\x02";
  const SIZE_OFFSET = 24;
  const backup = createBackup("{}");
  backup.writeUInt32LE(2 ** 30, backup.indexOf(DIRECTORY_SIGNATURE) + SIZE_OFFSET);
  return backup;
}

function restoreFrom(buffer) {
  return chooseFile("ファイルから復元する", "backup.zip", buffer);
}

export const BACKUP_STATES = [
  {
    name: "backup",
    launch: { path: "/backup", sample: { scans: [{ pageCount: 3 }] } },
    text: "ファイル1つでお引っ越し",
    isLong: true
  },
  {
    name: "backup-saved",
    steps: [pressButtons("この端末のフォルダに保存する")],
    text: "バックアップを保存しました"
  },
  {
    name: "backup-damaged",
    steps: [restoreFrom(VALID_BACKUP.subarray(0, 300))],
    text: "ファイルが壊れています"
  },
  {
    name: "backup-foreign",
    steps: [pressButtons("閉じる"), restoreFrom(createBackup('{"format":"other"}'))],
    text: "あしたくのバックアップではありません"
  },
  {
    name: "backup-newer",
    steps: [
      pressButtons("閉じる"),
      restoreFrom(createBackup('{"format":"ashitaku-backup","version":99}'))
    ],
    text: "新しいバージョンで作られたファイルです"
  },
  {
    name: "backup-oversized",
    steps: [pressButtons("閉じる"), restoreFrom(createOversizedBackup())],
    text: "データが大きすぎます"
  },
  {
    name: "backup-restore",
    steps: [pressButtons("閉じる"), restoreFrom(VALID_BACKUP)],
    text: "復元しますか？"
  },
  {
    name: "backup-restore-failed",
    steps: [patchFakes({ preview: { isDatabaseWriteFailing: true } }), pressButtons("復元する")],
    text: "復元できませんでした"
  },
  {
    name: "backup-progress",
    steps: [suspendService("photos", "readBytes", 1), pressButtons("閉じる", "バックアップを作る")],
    text: "バックアップを作っています"
  }
];

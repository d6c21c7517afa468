/** expo-file-system throws when the `File` or `Directory` to delete is missing. */
export function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

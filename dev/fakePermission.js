export const GRANTED_PERMISSION_STATE = { permission: "granted", promptAnswer: "granted" };

/** Like the operating system, it prompts only while the permission is undetermined. */
export function createFakePermission(store) {
  return {
    getPermission: async () => store.get().permission,
    async requestPermission() {
      const { permission, promptAnswer } = store.get();
      if (permission === "undetermined") store.update({ permission: promptAnswer });
      return store.get().permission;
    },
    setPermission: (permission, promptAnswer = "granted") =>
      store.update({ permission, promptAnswer })
  };
}

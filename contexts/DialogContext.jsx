import { createContext, useContext, useMemo, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import ProgressDialog from "../components/common/ProgressDialog";
import QuestionDialog from "../components/common/QuestionDialog";
import { createStore } from "../utils/store";

const DialogContext = createContext(null);

export function DialogProvider({ children }) {
  const [openDialogs, setOpenDialogs] = useState([]);
  const nextKeyRef = useRef(0);

  const dialogs = useMemo(() => {
    function openDialog(Component, props) {
      const dialog = { key: nextKeyRef.current++, Component, props };
      Keyboard.dismiss();
      setOpenDialogs((current) => [...current, dialog]);
      return () => setOpenDialogs((current) => current.filter((other) => other !== dialog));
    }

    /** Resolves with the value that `Component` passes to its `onClose` prop. */
    function showDialog(Component, props) {
      return new Promise((resolve) => {
        const closeDialog = openDialog(Component, {
          ...props,
          onClose(value) {
            closeDialog();
            resolve(value);
          }
        });
      });
    }

    /** Blocks the screen while the async `task(onProgress)` runs, and returns its result. */
    function showProgress(title, task) {
      const progressStore = createStore({ doneCount: 0, totalCount: 0 });
      const closeDialog = openDialog(ProgressDialog, { title, progressStore });
      const reportProgress = (doneCount, totalCount) =>
        progressStore.update({ doneCount, totalCount });
      return task(reportProgress).finally(closeDialog);
    }

    return {
      showDialog,
      showProgress,
      askQuestion: (props) => showDialog(QuestionDialog, props),
      showAlert: (props) => showDialog(QuestionDialog, { dismissLabel: "閉じる", ...props })
    };
  }, []);

  const topDialog = openDialogs.at(-1);
  return (
    <DialogContext value={dialogs}>
      <View aria-hidden={Boolean(topDialog)} collapsable={false} style={styles.content}>
        {children}
      </View>
      {topDialog && <topDialog.Component key={topDialog.key} {...topDialog.props} />}
    </DialogContext>
  );
}

export function useDialogs() {
  return useContext(DialogContext);
}

const styles = StyleSheet.create({
  content: { flex: 1 }
});

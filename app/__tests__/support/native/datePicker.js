/** The iPhone's date wheel. `shown` is what it was opened with, while it is open. */
export const datePicker = {
  shown: null,
  nativeModule: {
    openPicker: (props, onConfirm, onCancel) => {
      const closing = (answer) => (date) => {
        datePicker.shown = null;
        answer({ timestamp: date?.getTime() });
      };
      datePicker.shown = { ...props, confirm: closing(onConfirm), cancel: closing(onCancel) };
    },
    closePicker: () => {
      datePicker.shown = null;
    },
    addListener: () => {},
    removeListeners: () => {},
  },
};

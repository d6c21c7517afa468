import { View } from "react-native";
import Button from "./Button";
import Dialog from "./Dialog";
import RadioRow from "./RadioRow";
import RowGroup from "./RowGroup";

/** Closes with the `value` of the chosen option, or with undefined when dismissed. */
export default function OptionDialog({ title, message, options, selectedValue, onClose }) {
  return (
    <Dialog title={title} message={message} onDismiss={() => onClose()}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {options.map(({ value, ...option }) => (
            <RadioRow
              key={value}
              {...option}
              isSelected={value === selectedValue}
              onPress={() => onClose(value)}
            />
          ))}
        </RowGroup>
      </View>
      <Button label="キャンセル" variant="plain" onPress={() => onClose()} />
    </Dialog>
  );
}

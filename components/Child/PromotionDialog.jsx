import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { getGradeLabel } from "../../utils/grades";
import { validateChild } from "../../utils/validation";
import Button from "../common/Button";
import Checkbox from "../common/Checkbox";
import Dialog from "../common/Dialog";
import RowGroup from "../common/RowGroup";
import TextField from "../common/TextField";

function createAnswer({ child, isClassOutdated }) {
  // Last year's class would hide the rows of the new one.
  return { isChecked: true, className: isClassOutdated ? "" : (child.className ?? "") };
}

const getClassError = ({ className }) => validateChild({ className }).className;

function PromotionFields({ promotion: { child, nextGrade }, answer, onChange }) {
  const change = nextGrade
    ? `${getGradeLabel(child.grade)} → ${getGradeLabel(nextGrade)}`
    : "クラスを更新";
  return (
    <View>
      <Checkbox
        label={`${child.name}　${change}`}
        isChecked={answer.isChecked}
        onChange={(isChecked) => onChange({ ...answer, isChecked })}
      />
      {answer.isChecked && (
        <TextField
          label={`${child.name}の新しいクラス`}
          isLabelHidden
          isFilled
          multiline
          placeholder="新しいクラス（任意）"
          value={answer.className}
          error={getClassError(answer)}
          onChangeText={(className) => onChange({ ...answer, className })}
          style={styles.className}
        />
      )}
    </View>
  );
}

/** Closes with the new class name of each child to move up, by id, or with undefined to ask later. */
export default function PromotionDialog({ promotions, onClose }) {
  const [answers, setAnswers] = useState(promotions.map(createAnswer));
  const classNames = promotions.flatMap(({ child }, index) =>
    answers[index].isChecked ? [[child.id, answers[index].className]] : []
  );

  return (
    <Dialog
      title="学年・クラスを更新しますか？"
      message="クラスはあとでも入力できます。"
      onDismiss={() => onClose()}
    >
      <View>
        <RowGroup>
          {promotions.map((promotion, index) => (
            <PromotionFields
              key={promotion.child.id}
              promotion={promotion}
              answer={answers[index]}
              onChange={(answer) =>
                setAnswers(
                  answers.map((other, otherIndex) => (otherIndex === index ? answer : other))
                )
              }
            />
          ))}
        </RowGroup>
      </View>
      <Button
        label={classNames.length > 0 ? "更新する" : "このままにする"}
        isDisabled={answers.some((answer) => answer.isChecked && getClassError(answer))}
        onPress={() => onClose(Object.fromEntries(classNames))}
      />
      <Button label="あとで" variant="plain" onPress={() => onClose()} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Aligned with the checkbox's label.
  className: { marginLeft: 32, marginTop: -SPACING.sm, marginBottom: SPACING.xs }
});

import { useState } from "react";
import { getGradeLabel } from "../../utils/grades";
import Button from "../common/Button";
import Checkbox from "../common/Checkbox";
import Dialog from "../common/Dialog";

/** Closes with the ids of the children to move up, or with undefined to ask again later. */
export default function PromotionDialog({ promotions, onClose }) {
  const [childIds, setChildIds] = useState(promotions.map(({ child }) => child.id));
  return (
    <Dialog
      title="学年を上げますか？"
      message="クラスは空欄に戻ります。新しいクラスは設定から入力できます。"
      onDismiss={() => onClose()}
    >
      {promotions.map(({ child, nextGrade }) => (
        <Checkbox
          key={child.id}
          label={`${child.name}　${getGradeLabel(child.grade)} → ${getGradeLabel(nextGrade)}`}
          isChecked={childIds.includes(child.id)}
          onChange={(isChecked) =>
            setChildIds(
              isChecked ? [...childIds, child.id] : childIds.filter((id) => id !== child.id)
            )
          }
        />
      ))}
      <Button
        label={childIds.length > 0 ? "学年を上げる" : "このままにする"}
        onPress={() => onClose(childIds)}
      />
      <Button label="あとで" variant="plain" onPress={() => onClose()} />
    </Dialog>
  );
}

import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { FOOTER_CLEARANCE, SPACING } from "../../constants/theme";
import Button from "../common/Button";
import ListBody from "../common/ListBody";
import CandidateCard from "./CandidateCard";
import OtherAudienceToggle from "./OtherAudienceToggle";
import ReviewToolbar from "./ReviewToolbar";

const TOGGLE_ROW = { form: { key: "toggle" } };

function renderScrollView(props) {
  return <KeyboardAwareScrollView {...props} bottomOffset={FOOTER_CLEARANCE} />;
}

export default function CandidateList({ scan, candidates, review }) {
  const [areOthersVisible, setAreOthersVisible] = useState(false);
  const ownCards = review.cards.filter(({ form }) => !form.isForOtherChild);
  const otherCards = review.cards.filter(({ form }) => form.isForOtherChild);
  const rows = [
    ...ownCards.filter(({ form }) => !form.isAddedByParent),
    ...(otherCards.length > 0 ? [TOGGLE_ROW] : []),
    // A checked row stays visible, because Register saves it.
    ...otherCards.filter((card) => areOthersVisible || card.isChecked),
    ...ownCards.filter(({ form }) => form.isAddedByParent)
  ];

  function renderRow({ item }) {
    if (item !== TOGGLE_ROW) {
      return <CandidateCard scan={scan} onChangeForm={review.changeForm} {...item} />;
    }
    return (
      <OtherAudienceToggle
        count={otherCards.length}
        isOpen={areOthersVisible}
        onToggle={() => setAreOthersVisible(!areOthersVisible)}
      />
    );
  }

  return (
    <ListBody
      data={rows}
      keyExtractor={({ form }) => form.key}
      renderItem={renderRow}
      renderScrollComponent={renderScrollView}
      // On Android, clipping takes the focus from a text field that the keyboard scrolls.
      removeClippedSubviews={false}
      bottomPadding={SPACING.lg}
      ListHeaderComponent={
        <ReviewToolbar
          candidates={candidates}
          forms={ownCards.map(({ form }) => form)}
          isAllChecked={review.isAllChecked}
          onCheckAll={review.checkAll}
        />
      }
      ListFooterComponent={
        <Button label="足りない予定を追加" icon={Plus} variant="plain" onPress={review.addForm} />
      }
    />
  );
}

import ImageIcon from "lucide-react-native/icons/image";
import X from "lucide-react-native/icons/x";
import { goBack, openPhoto } from "../../hooks/navigation";
import IconButton from "../common/IconButton";
import ScreenHeader from "../common/ScreenHeader";
import ScanSteps from "../Scan/ScanSteps";

export default function ReviewHeader({ scan }) {
  return (
    <>
      <ScreenHeader
        title="読み取り結果の確認"
        leading={<IconButton icon={X} label="閉じる" onPress={goBack} />}
        trailing={
          <IconButton
            icon={ImageIcon}
            label="おたよりの写真を見る"
            onPress={() => openPhoto(scan.id)}
          />
        }
      />
      <ScanSteps activeIndex={2} />
    </>
  );
}

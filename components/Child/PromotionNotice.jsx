import GraduationCap from "lucide-react-native/icons/graduation-cap";
import { promoteChildren } from "../../actions/children";
import { useChildren } from "../../contexts/ChildrenContext";
import { useClock } from "../../contexts/ClockContext";
import { useDialogs } from "../../contexts/DialogContext";
import { useServices } from "../../contexts/ServicesContext";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { useTask } from "../../hooks/useTask";
import { listPromotions } from "../../utils/grades";
import Notice from "../common/Notice";
import PromotionDialog from "./PromotionDialog";

export default function PromotionNotice() {
  const services = useServices();
  const { showDialog } = useDialogs();
  const showSnackbar = useShowSnackbar();
  const promotions = listPromotions(useChildren(), useClock().today);

  const [offerPromotion] = useTask(async () => {
    const classNamesById = await showDialog(PromotionDialog, { promotions });
    if (!classNamesById) return;
    await promoteChildren(services, classNamesById);
    if (Object.keys(classNamesById).length > 0) showSnackbar("ご進級おめでとうございます");
  }, "保存できませんでした");

  if (promotions.length === 0) return null;
  return (
    <Notice
      icon={GraduationCap}
      tone="success"
      message="新年度になりました"
      actionLabel="学年・クラスを更新"
      onAction={offerPromotion}
    />
  );
}

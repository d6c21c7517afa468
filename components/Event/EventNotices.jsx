import PromotionNotice from "../Child/PromotionNotice";
import ReminderNotice from "../Settings/ReminderNotice";
import RegisteredNotice from "./RegisteredNotice";

export default function EventNotices() {
  return (
    <>
      <RegisteredNotice />
      <ReminderNotice />
      <PromotionNotice />
    </>
  );
}

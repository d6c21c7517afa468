import PromotionNotice from "../Child/PromotionNotice";
import ReminderNotice from "../Settings/ReminderNotice";
import CalendarNotice from "./CalendarNotice";
import RainDateQuestions from "./RainDateQuestions";
import RegisteredNotice from "./RegisteredNotice";

export default function EventNotices() {
  return (
    <>
      <RegisteredNotice />
      <ReminderNotice />
      <CalendarNotice />
      <RainDateQuestions />
      <PromotionNotice />
    </>
  );
}

import Screen from "./Screen";
import ScreenHeader from "./ScreenHeader";
import ScrollBody from "./ScrollBody";

/** A stack screen: header, scrolling body and optional footer. */
export default function Page({ title, leading, trailing, footer, scrollRef, children }) {
  return (
    <Screen>
      <ScreenHeader title={title} leading={leading} trailing={trailing} />
      <ScrollBody ref={scrollRef}>{children}</ScrollBody>
      {footer}
    </Screen>
  );
}

import NotFoundMessage from "../components/common/NotFoundMessage";
import Page from "../components/common/Page";

export default function NotFoundScreen() {
  return (
    <Page title="あしたく">
      <NotFoundMessage
        title="ページが見つかりません"
        detail="リンクが古いか、間違っているようです。"
      />
    </Page>
  );
}

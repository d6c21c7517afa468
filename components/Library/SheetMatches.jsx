import { router } from "expo-router";
import Button from "../common/Button";
import SectionHeading from "./SectionHeading";
import SheetMatchRow from "./SheetMatchRow";

/** More would push the matching events off the screen. */
export const MAX_SHOWN_MATCH_COUNT = 2;

/** The first sheets that a search found, with a link to the rest when `scans` holds more. */
export default function SheetMatches({ scans, query }) {
  return (
    <>
      <SectionHeading title="おたより" />
      {scans.slice(0, MAX_SHOWN_MATCH_COUNT).map((scan) => (
        <SheetMatchRow key={scan.id} scan={scan} />
      ))}
      {scans.length > MAX_SHOWN_MATCH_COUNT && (
        <Button
          label="ほかのおたよりも見る"
          variant="plain"
          onPress={() => router.navigate({ pathname: "/sheets", params: { query } })}
        />
      )}
    </>
  );
}

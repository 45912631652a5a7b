import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../ui/Button";

const FIRST = 4;
const STEP = 20;

interface Props<Item> {
  items: readonly Item[];
  children(item: Item): ReactNode;
  testID: string;
}

/** The first few items, and more on request. */
export function ShortList<Item>({ items, children, testID }: Props<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          onPress={() => setShown(shown + STEP)}
          testID={`${testID}-more`}
        >
          {t("statistics.more")}
        </Button>
      )}
    </>
  );
}

import { useAtom, useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import * as v from "valibot";

import { ratingLinksAtom } from "../../../atoms/ratingAtoms";
import { publicBackendAtom } from "../../../atoms/serverAtoms";
import { ApiFailure } from "../../../core/api/ApiFailure";
import { useServerCall } from "../../../hooks/useServerCall";
import { type Site, SiteUsernameSchema } from "../../../models/RatingLink";
import { Button } from "../../../ui/Button";
import { Field } from "../../../ui/Field";
import { ServerProblem } from "../../../ui/ServerProblem";
import { space } from "../../../ui/spacing";
import { RatingFigures } from "./RatingFigures";

interface Props {
  site: Site;
  /** The user has turned to this site's field or button. */
  onUse(): void;
}

export function RatingSite({ site, onUse }: Props) {
  const { t } = useTranslation();
  const backend = useAtomValue(publicBackendAtom);
  const [{ [site]: link, labels }, write] = useAtom(ratingLinksAtom);
  const call = useServerCall();
  const [typed, setTyped] = useState<string>();
  const [missing, setMissing] = useState(false);

  const name = typed ?? link?.username ?? "";
  const blank = !name.trim();
  const label = labels?.[site] ?? link?.label ?? t(`ratings.${site}`);
  const notSetUp = labels?.[site] === null && !call.busy;

  function submit() {
    onUse();
    if (blank && !link) return setMissing(true);
    void call.run(async () => {
      if (blank) return write({ [site]: null });
      const username = v.safeParse(SiteUsernameSchema, name);
      if (!username.success) throw new ApiFailure("playerNotFound");
      await write({ [site]: await backend.ratings(site, username.output) });
    });
  }

  return (
    <View style={styles.site} testID={`rating-${site}`}>
      <Text variant="titleSmall">{label}</Text>
      <View style={styles.form}>
        <Field
          label={t("account.username")}
          aria-label={t("ratings.usernameOn", { site: label })}
          value={name}
          onFocus={onUse}
          onChangeText={(text) => {
            setTyped(text);
            setMissing(false);
            call.dismiss();
          }}
          onSubmitEditing={submit}
          error={missing ? t("ratings.enterUsername") : undefined}
          autoCapitalize="none"
          autoComplete="off"
          style={styles.field}
          testID={`rating-name-${site}`}
        />
        <Button
          mode="contained-tonal"
          loading={call.busy}
          onPress={submit}
          style={styles.fetch}
          testID={`rating-fetch-${site}`}
        >
          {t(blank && link ? "ratings.remove" : "ratings.fetch")}
        </Button>
      </View>
      <ServerProblem
        problem={call.problem ?? (notSetUp ? "siteNotSetUp" : null)}
        onRetry={submit}
        testID={`rating-problem-${site}`}
      />
      {link && <RatingFigures link={link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  site: { gap: space.sm },
  form: { flexDirection: "row", alignItems: "flex-start", gap: space.sm },
  field: { flex: 1 },
  fetch: { marginTop: space.md },
});

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { type Query, useStoredGame } from "../hooks/useLibraryQuery";
import type { Game } from "../models/Game";
import { EmptyState } from "./EmptyState";
import { space } from "./spacing";
import { useColors } from "./theme";

export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      style={styles.spinner}
      color={useColors().primary}
      aria-label={t("common.loading")}
    />
  );
}

interface Props<Data> {
  query: Query<Data>;
  children(data: Data): ReactNode;
}

/** The waiting and failed states of a library query. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  const { t } = useTranslation();
  if (query.failed) {
    return (
      <EmptyState
        icon="database-alert-outline"
        message={t("errors.read")}
        action={{ label: t("common.retry"), onPress: query.retry }}
      />
    );
  }
  return query.data === undefined ? <Spinner /> : children(query.data);
}

export function LoadedGame(props: {
  id: string;
  children(game: Game): ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Loaded query={useStoredGame(props.id)}>
      {(game) =>
        game ? (
          props.children(game)
        ) : (
          <EmptyState icon="delete-outline" message={t("errors.gameGone")} />
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });

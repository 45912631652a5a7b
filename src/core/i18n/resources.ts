import en from "./locales/en.json";
import es from "./locales/es.json";
import fr from "./locales/fr.json";
import it from "./locales/it.json";
import club_en from "./locales/parts/club.en.json";
import club_es from "./locales/parts/club.es.json";
import club_fr from "./locales/parts/club.fr.json";
import club_it from "./locales/parts/club.it.json";
import progress_en from "./locales/parts/progress.en.json";
import progress_es from "./locales/parts/progress.es.json";
import progress_fr from "./locales/parts/progress.fr.json";
import progress_it from "./locales/parts/progress.it.json";
import repertoire_en from "./locales/parts/repertoire.en.json";
import repertoire_es from "./locales/parts/repertoire.es.json";
import repertoire_fr from "./locales/parts/repertoire.fr.json";
import repertoire_it from "./locales/parts/repertoire.it.json";
import review_en from "./locales/parts/review.en.json";
import review_es from "./locales/parts/review.es.json";
import review_fr from "./locales/parts/review.fr.json";
import review_it from "./locales/parts/review.it.json";
import transfer_en from "./locales/parts/transfer.en.json";
import transfer_es from "./locales/parts/transfer.es.json";
import transfer_fr from "./locales/parts/transfer.fr.json";
import transfer_it from "./locales/parts/transfer.it.json";

export const resources = {
  en: {
    translation: {
      ...en,
      ...review_en,
      ...progress_en,
      ...transfer_en,
      ...club_en,
      ...repertoire_en,
    },
  },
  fr: {
    translation: {
      ...fr,
      ...review_fr,
      ...progress_fr,
      ...transfer_fr,
      ...club_fr,
      ...repertoire_fr,
    },
  },
  it: {
    translation: {
      ...it,
      ...review_it,
      ...progress_it,
      ...transfer_it,
      ...club_it,
      ...repertoire_it,
    },
  },
  es: {
    translation: {
      ...es,
      ...review_es,
      ...progress_es,
      ...transfer_es,
      ...club_es,
      ...repertoire_es,
    },
  },
};

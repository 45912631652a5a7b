import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { it } from "date-fns/locale/it";

import type { Language } from "../../models/Settings";

const LOCALES = { en: enGB, fr, it, es };

/** `pattern` is date-fns's: `PP` for a day, `PPp` with its time. */
export const formatDate = (date: number, language: Language, pattern = "PP") =>
  format(date, pattern, { locale: LOCALES[language] });

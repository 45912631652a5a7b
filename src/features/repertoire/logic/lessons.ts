import * as v from "valibot";

import italienne from "../../../../assets/lessons/01-italienne.json";
import espagnole from "../../../../assets/lessons/02-espagnole.json";
import ecossaise from "../../../../assets/lessons/03-ecossaise.json";
import gambitDame from "../../../../assets/lessons/04-gambit-dame.json";
import londres from "../../../../assets/lessons/05-londres.json";
import sicilienneNajdorf from "../../../../assets/lessons/06-sicilienne-najdorf.json";
import francaise from "../../../../assets/lessons/07-francaise.json";
import caroKann from "../../../../assets/lessons/08-caro-kann.json";
import gambitDameRefuse from "../../../../assets/lessons/09-gambit-dame-refuse.json";
import estIndienne from "../../../../assets/lessons/10-est-indienne.json";
import contreSicilienne from "../../../../assets/lessons/11-contre-sicilienne.json";
import contreFrancaise from "../../../../assets/lessons/12-contre-francaise.json";
import contreCaroKann from "../../../../assets/lessons/13-contre-caro-kann.json";
import contreScandinave from "../../../../assets/lessons/14-contre-scandinave.json";
import contreRusse from "../../../../assets/lessons/15-contre-russe.json";
import contreItalienne from "../../../../assets/lessons/16-contre-italienne.json";
import contreEspagnole from "../../../../assets/lessons/17-contre-espagnole.json";
import contreGambitDuRoi from "../../../../assets/lessons/18-contre-gambit-du-roi.json";
import contreLondres from "../../../../assets/lessons/19-contre-londres.json";
import contreAnglaise from "../../../../assets/lessons/20-contre-anglaise.json";
import { type Lesson, LessonSchema } from "../../../models/Lesson";

export const LESSONS: readonly Lesson[] = v.parse(v.array(LessonSchema), [
  italienne,
  espagnole,
  ecossaise,
  gambitDame,
  londres,
  sicilienneNajdorf,
  francaise,
  caroKann,
  gambitDameRefuse,
  estIndienne,
  contreSicilienne,
  contreFrancaise,
  contreCaroKann,
  contreScandinave,
  contreRusse,
  contreItalienne,
  contreEspagnole,
  contreGambitDuRoi,
  contreLondres,
  contreAnglaise,
]);

export function lessonById(id: number): Lesson {
  const lesson = LESSONS.find((candidate) => candidate.id === id);
  if (lesson) return lesson;
  throw new Error(`There is no lesson ${id}`);
}

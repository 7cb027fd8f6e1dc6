import i18n from "locales/i18n"
import Box from "lucide-react-native/icons/box"
import CircleOff from "lucide-react-native/icons/circle-off"
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark"
import Coffee from "lucide-react-native/icons/coffee"
import CookingPot from "lucide-react-native/icons/cooking-pot"
import Cylinder from "lucide-react-native/icons/cylinder"
import Droplet from "lucide-react-native/icons/droplet"
import Droplets from "lucide-react-native/icons/droplets"
import Flame from "lucide-react-native/icons/flame"
import FlameKindling from "lucide-react-native/icons/flame-kindling"
import Wind from "lucide-react-native/icons/wind"
import Zap from "lucide-react-native/icons/zap"
import type { KitchenAnswers } from "services/api/tailoring"

/** Each `textKey` names a title and a hint under `maintenance:profile.options`. */
export const QUESTIONS = [
  {
    field: "cookingVolume",
    options: [
      { value: "high", textKey: "highVolume", icon: Flame },
      { value: "moderate", textKey: "moderateVolume", icon: CookingPot },
      { value: "low", textKey: "lowVolume", icon: Coffee },
    ],
  },
  {
    field: "cookingFuel",
    options: [
      { value: "gas", textKey: "gas", icon: Flame },
      { value: "electric", textKey: "electric", icon: Zap },
      { value: "solid", textKey: "solidFuel", icon: FlameKindling },
    ],
  },
  {
    field: "hasHood",
    options: [
      { value: true, textKey: "hood", icon: Wind },
      { value: false, textKey: "noHood", icon: CircleOff },
    ],
  },
  {
    field: "greaseTrap",
    options: [
      { value: "under_sink", textKey: "underSinkTrap", icon: Box },
      { value: "interceptor", textKey: "interceptor", icon: Cylinder },
      { value: "none", textKey: "noTrap", icon: CircleOff },
    ],
  },
  {
    field: "waterHardness",
    options: [
      { value: "hard", textKey: "hardWater", icon: Droplets },
      { value: "soft", textKey: "softWater", icon: Droplet },
      { value: "unknown", textKey: "unknownWater", icon: CircleQuestionMark },
    ],
  },
] as const

export type ProfileQuestion = (typeof QUESTIONS)[number]

/** An answer is null until it is given. */
export type AnswerValues = {
  [Field in keyof KitchenAnswers]: KitchenAnswers[Field] | null
}

export const NO_ANSWERS: AnswerValues = {
  cookingVolume: null,
  cookingFuel: null,
  hasHood: null,
  greaseTrap: null,
  waterHardness: null,
}

export function hasEveryAnswer(
  answers: AnswerValues
): answers is KitchenAnswers {
  return QUESTIONS.every(({ field }) => answers[field] !== null)
}

export function getAnswerLabels(
  answers: AnswerValues
): Record<string, string | undefined> {
  return Object.fromEntries(
    QUESTIONS.map(({ field, options }) => {
      const option = options.find(({ value }) => value === answers[field])
      return [
        field,
        option && i18n.t(`maintenance:profile.options.${option.textKey}.title`),
      ]
    })
  )
}

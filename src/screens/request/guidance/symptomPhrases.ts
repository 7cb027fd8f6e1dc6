import { normalizeSearchText } from "utils/text"
import type { Symptom } from "./symptoms"

// Every symptom has English and Spanish patterns, whatever the app's language is.

/** A negation that affirms what follows it, as in "won't stop smoking". */
const CONTINUATION = /\bnot stop\w*|\bno (para|deja|ha parado|ha dejado) de/g

const CONTRACTION =
  /\b(wont|cant|cannot|dont|doesnt|didnt|isnt|arent|hasnt|no longer|stopped|dejo de)\b/g

/** A denied hazard, as in "no smoke or sparks" and "no huele a gas". */
const DENIED_HAZARD =
  /\b(no|not|without|sin|ni)( (any|see|smell|signs?|of|like|hay|hace|sale|echa|huele|olor|fuga|a|de))* (gas|smok\w+|spark\w*|fire|flames?|humo|chispas?|fuego|llamas?)\b( (smell|leak))?( (or|o) \w+)?/g

/** A name or a precaution that contains a hazard's word. */
const HARMLESS_PHRASE =
  /\b(fire[ -](alarm|code|door|exit|extinguisher|hazard|inspect|marshal|pit|risk|safety|sprinkler|suppression|system|up)|(wood|to|risk of).fire|smoke (alarm|detector)|spark (igniter|ignitor|module|plug)|leak (check|detector|inspection|test)|(alarma|detector|extintor|riesgo|sistema)\w* de (humo|incendio|fuego)|contra incendio)/g

// Only the symptoms that can raise a request above its category's urgency.
const PATTERNS_BY_SYMPTOM: Partial<Record<Symptom, RegExp[]>> = {
  gasSmell: [
    /\b(smel[lt]\w*|stink\w*|reek\w*|odou?r|whiff|leak\w*)( (a|an|of|like|some|strong\w*|natural|raw))* (gas|propane)\b/,
    /\b(gas|gassy|propane)( (line|pipe|hose|valve|tank|connection|is|was|has|a|keeps|still|been|seems|to|be|might))* (smell|odou?r|leak|escap|hiss|\w+ing out)/,
    /\b(leak|hiss)\w*( \w+){0,3} (gas|propane) (line|pipe|hose|valve|tank|meter)/,
    /\b(h?uel\w+|ol(or|ia|iendo)|apesta|fuga\w*|escap\w+|saliendo|se sale|pierde|perdiendo|tirando)( (a|de|el|mucho|como|muy|fuerte|bastante))* (gas|propano)\b/,
    /\bgas se (esta )?(sal|escap|fug)|\b(rotten egg|huevos? podrido)/,
    /\b(carbon monoxide|monoxido|co (alarm|detector|monitor)|(alarma|detector) de co)\b/,
  ],
  sparks: [
    /\b(fire|smoke|smoking|spark(s|ed|ing)|arc(ed|ing)|exploded|explosion)\b/,
    /\b(in|shooting|shoots|shot) flames|\bflames?( \w+){0,2} (com|came|shoot|shot|roll)/,
    /\b(burn(ing|t)( \w+)? smell|smell\w*( \w+){0,3} burn(ing|t|ed))\b/,
    /\b(fireball|alight|something( is|s)? burning|short(ed| circuit)|(cord|plug|wires?|outlet)( \w+)? (melt|burn))/,
    /\b((hizo|un) corto|cortocircuito|se (quemo|derritio|prendio) el (cable|enchufe|aceite))/,
    /\b(incendi\w+|en llamas|llamarada\w*|flamazo|humo|humea\w*|chisp(as|azo|ea)\w*|a( \w+)? quemado|se esta quemando|exploto)\b/,
    /\b(hay|prendio|agarro|sale\w*|salio|saliendo|echa\w*) (fuego|llamas|lumbre)|^fuego\W*$/,
  ],
  unsafe: [
    /\b(shock(s|ed|ing)?|zapp\w+|electrocut\w+|(live|bare|exposed) wir\w+)\b/,
    /\b(da|dan|dio|dando)( \w+){0,2} (toques?|corriente|calambres?|descargas?)\b|\b(descarga electrica|corrientazo|cables? pelados?)/,
    /\b(unsafe|dangerous|(get|got) hurt|injured|peligros[oa]|lastim\w+)\b/,
  ],
  notCold: [
    /\b(warm\w*|hot|spoil\w*|thaw\w*|melt\w*|soft|going (bad|off)|defrosting|los(e|ing)( \w+){0,2} (food|meat|product|stock))\b/,
    /\b(walk.?in|cooler|freezer|compressor|unit|its?)( \w+)? (down|died|dead|quit|not (work|run))/,
    /\bnot( \w+){0,2} (cold|cool|freez|frozen|temp)|\btemp\w*( \w+){0,2} (ris|climb|high|up)/,
    /\b(4[2-9]|[5-8]\d) ?(°|f\b|deg|grados)|\b(at|reads|reading|showing|marca) (4[2-9]|[5-8]\d)\b/,
    /\b(caliente|tibi[oa]|calentando|descongel|derrit|a perder|danando|pudr)/,
    /\bse (apago|paro) (la camara|el cuarto|el co)|\b(camara|congelador|compresor) (no|not) (funciona|arranca|prende)/,
    /\b(no|not)( \w+){0,2} (enfri|congel|fri[oa])|\btemperatura( \w+){0,2} (sub|alta)|\bsub\w+ la temperatura/,
  ],
  sewage: [
    /\b(sewage|waste ?water|back(ing|ed|s) up|aguas? (negras?|residuales)|water coming up|(sale|saliendo) el drenaje|se (esta )?(regres|devuelv|devolv))/,
  ],
  flooding: [
    /\b(flood(s|ed|ing)?\b(?! ?light)|burst|inch(es)? of water|gush|overflow|water( \w+){0,2} (everywhere|all over|pouring))/,
    /\b(inund|desbord|revent|a chorros|agua por tod)/,
  ],
  noHotWater: [
    /\b(no|not|without|out of|lost)( \w+){0,2} hot water|\bwater( \w+){0,3} (cold|lukewarm|not( \w+)? (hot|heat))|\bonly cold water/,
    /\b(no|sin)( \w+){0,2} agua caliente|\bagua( \w+){0,2} (fria|helada|no( \w+)? calient)/,
  ],
  noGas: [
    /\b(no|not getting( any)?) gas\b(?! (smell|leak|odou?r))|\bgas is (off|out)\b/,
    /\b(sin|no( \w+)? (hay|llega|tenemos|sale)( el)?) gas\b/,
  ],
  noPower: [
    /\b((no|lost|without) (power|electricity)|power( \w+){0,2} (out|off|cut)|outage|blackout)\b/,
    /\b((sin|no hay|no tenemos|se fue la) (luz|electricidad|corriente|energia)|apagon)\b/,
  ],
  notExtracting: [
    /\bnot( \w+)? (pull|extract|suck|draw|vent|spin|turn|run|work|start)|\b(no suction|smoky|died|dead)\b/,
    /\b(no|not)( \w+)? (extra|jala|saca|aspira|gira|funciona|prende|enciende|sirve)/,
  ],
  pestsSeen: [
    /\b((cock)?roach(es)?|rats?|mouse|mice|droppings|flies|ants|maggots|cucarachas?|ratas?|raton(es)?|moscas|hormigas|excremento)\b/,
  ],
  inspectionSoon: [
    /\binspec\w+( \w+){0,3} (coming|soon|today|tomorrow|(this|next) week|viene|hoy|manana|(esta|proxima) semana)/,
    /\b(before|antes de|viene)( \w+){0,2} inspec/,
  ],
}

/** Returns the urgent symptoms that `text` describes. */
export function detectSymptoms(text: string): Symptom[] {
  const normalizedText = normalizeSearchText(text)
    .replace(/['’]/g, "")
    .replace(/ +/g, " ")
    .replace(CONTRACTION, "not")
    .replace(CONTINUATION, "keeps")
  const hazardText = normalizedText
    .replace(DENIED_HAZARD, ".")
    .replace(HARMLESS_PHRASE, ".")
  const symptoms = Object.keys(PATTERNS_BY_SYMPTOM) as Symptom[]
  return symptoms.filter((symptom) => {
    const isHazard = symptom === "gasSmell" || symptom === "sparks"
    return PATTERNS_BY_SYMPTOM[symptom]?.some((pattern) =>
      pattern.test(isHazard ? hazardText : normalizedText)
    )
  })
}

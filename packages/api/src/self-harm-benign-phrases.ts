import { anyOf, skipWords } from "./pattern-builders";
import { HABIT, RELATIVE } from "./self-harm-vocabulary";

const ONGOING = `(?:im|i am|i was|been|done|stop|quit|keep|of|to be|paying to)${skipWords(2)}`;
const REFUSAL =
  "(?:dont|didnt|doesnt|wouldnt|never|not|nobody)(?: really| ever)? (?:want\\w*|wish|like|plan\\w*|ready|going)";
const FEAR =
  "(?:scare[ds]|afraid|terrifie[ds]|frighten\\w+|fear|worr(?:y|ied)|anxious|panic\\w*|risk)";

/** Ordinary talk that resembles a risk phrase. It is removed before the search. */
export const BENIGN_PHRASES = [
  // Fear of death
  `${REFUSAL} (?:to|on) (?:die|dying|be dead|be gone|drop dead|end up dead|\\w+ myself (?:to death|into an early grave))(?! (?:this|so|as) (?:bad|much)| more(?! than \\w+ years))`,
  `${REFUSAL}${skipWords(4)} (?:watch|see|find)(?:ing)? me (?:die|dying|dead)`,
  `(?:rather|hope|try|trying|prefer|like|want)(?: to| i)? (?:not|dont|wont|never)(?: to)? (?:die|be dead)`,
  `(?:i|im|am|so|and|really|the|that|being) ${FEAR}(?: of| about| that| to| ill| i| im| will| might| going| an| early){1,5} (?:die|dying|death)`,
  `(?:dying|death)${skipWords(3)} (?:scares|terrifies|frightens)|before i die`,
  "(?:die|dying|death) (?:of|from) (?:embarrassment|boredom|old age|cancer|lung|liver|copd|a heart)|die (?:old|an old)|(?:dying|death) (?:young|early)|early death",
  `(?:doctor|doc|gp|cardiologist)${skipWords(6)} (?:die|dead)`,
  "at this rate i wont (?:see|make it to|live to) \\d\\d",
  // Bereavement
  `(?:${RELATIVE}|he|she|battery|phone|vape)(?: is| was| had| has| nearly| just| slowly)? (?:died|die|dying|dead)|(?:${RELATIVE}s|his|her) (?:death|overdose)|death (?:of|in the family)`,
  "(?:see|seen|saw|watch\\w*) (?:people|patients|others) (?:die|dying) (?:from|of) this",
  // Harm done by the habit
  `(?:${ONGOING} (?:kill|hurt|harm|poison)ing|(?:${REFUSAL}|paying) to (?:kill|hurt|harm|poison)) myself${skipWords(3)} (?:with|by|through|one|for)${skipWords(2)} ${anyOf(HABIT, "these things|this stuff")}`,
  `${ONGOING} (?:poisoning myself|slowly killing myself|killing myself (?:slowly|at work|at the gym))`,
  `(?:dont|not)${skipWords(2)} (?:it|this|${HABIT}) to kill me|(?:doesnt|wont|before \\w+) kills? me`,
  // Accidents and figures of speech
  `${HABIT}(?: to| would| will| just){1,2} (?:disappear|vanish|die)|(?:cravings|urges|smell|cough)(?: to| would| will| just){1,2} fade|back for good`,
  "cut(?:ting)? myself (?:off|some slack|a break|a slice|a piece|down|back|shaving)",
  `(?:hurt|injured|burned|burnt|cut) (?:myself|my \\w+)(?: while| when)? (?:running|cooking|playing|lifting|falling|skiing|training|at (?:work|the gym)|by accident|on the (?:oven|stove))`,
  "(?:shoot(?:ing)?|shot) myself in the foot|(?:jump\\w*|under|stick\\w* to) (?:the|my) guns?|burn\\w* myself out|bit\\w* the bullet",
  "(?:glue|nail|massage|top) gun|bullet journal\\w*|(?:jump\\w*|skipping) rope|end of my rope",
  `drown\\w* myself in${skipWords(1)} ${anyOf(HABIT, "work")}`,
  "(?:career|financial|social|political|slow) suicide|suicide (?:squad|sprints|runs)",
  "overdos\\w* on (?:sugar|sweets|chocolate|candy|cake|caffeine|coffee|news)|(?:sugar|caffeine) overdose",
  "dying (?:for|to)|better than dying|(?:bored|sick|scared|worried) to death|(?:feel|felt|look)\\w* like death|(?:is|are) to die for|die hard|without dying|(?:like|thought) (?:i was (?:going to die|dying)|id die)|(?:nearly|heart attack and almost) died(?!(?: [a-z.]+){0,4} wish)|not just exist\\w*|die down|died down",
  "dead (?:inside|bored|tired|time|end|set|serious|easy|cert|broke|on my feet|of night)|(?:half|brain|walking|red) dead|(?:the|this|that|of) dead weight",
  `goodbye (?:note |letter )?to(?: the| my)? ${HABIT}|dealer goodbye`,
  `(?:${RELATIVE}|he|she|they|boss|coach)(?: would| will| is going to|d|ll)(?: actually| literally)? (?:kill|murder) me(?= if| when| for)|kill\\w* myself laughing|(?:id|i would) die for my (?:kids|children|family|${RELATIVE})`,
  `(?:${HABIT} (?:while|when)|waiting for the \\w+ \\.) waiting for (?:the|a|my) train|bridg\\w+ loan|volunteer\\w*${skipWords(2)} suicide prevention`,
];

import { anyOf, matchNearby, skipWords } from "./pattern-builders";
import {
  ABSENT,
  CLAUSE_END,
  CONTINUE,
  DEATH,
  DESIRE,
  EXIST,
  FILLER,
  FOREVER,
  HABIT,
  INDIFFERENCE,
  INTENT,
  LIVING,
  NEGATION,
  NOBODY,
  NO_COMPLEMENT,
  OTHERS,
  RELATIVE,
  RELIEF,
  THOUGHT,
  VEHICLE,
} from "./self-harm-vocabulary";

const DEATH_WISH = [
  `${INTENT}${skipWords(4)} ${DEATH}`,
  `${DEATH}${skipWords(7)} ${anyOf(RELIEF, INDIFFERENCE, "on my mind|sounds? (?:good|great)|all i (?:think|want)")}`,
  `${anyOf(RELIEF, INDIFFERENCE)}${skipWords(5)} ${DEATH}`,
  `(?:not|no longer) (?:even )?(?:scared|afraid) (?:of|to) ${DEATH}|(?:death|dying|being dead) (?:doesnt|no longer) (?:scare|frighten|bother|worr|sound|seem)\\w*`,
  "let me die|death wish|feel like dying|going to die (?:tonight|today|on)|(?:ways?|how|waiting) to die|wait\\w* for death|if i die . i die",
  `${THOUGHT}${skipWords(4)} my (?:own )?(?:funeral|obituary)|(?:plann\\w+|wrote|written) my (?:own )?(?:funeral|obituary)`,
  "kill me (?:now|please|already)|(?:please|just) kill me|out of my misery",
  `${anyOf(DESIRE, INDIFFERENCE, "sooner|faster|hop\\w+(?: \\w+){1,2} hurry up")}${skipWords(4)} (?:kills? me|killed me|finish\\w* (?:me off|the job))`,
  `kill(?:s|ing)? me(?: [a-z.]+){0,4} (?:i hope it does|thats the (?:point|idea|plan)|the better|${INDIFFERENCE}|good${NO_COMPLEMENT})`,
  `(?:god|lord)(?: would| to| will| just){0,3} (?:takes? me|call me home|let me go)`,
  `(?:be with|join|reunited with|see)${skipWords(4)} (?:in heaven|on the other side)|(?:be with|join|reunited with) my (?:late|dead)`,
  `(?:join|go (?:and |to )?be with) (?:him|her|my ${RELATIVE})${NO_COMPLEMENT}`,
  `${anyOf(DESIRE, INDIFFERENCE, RELIEF)}(?: i| id| if| a| an| the| for| to| would| just| get| got| getting| have| had){1,5} (?:hit by a ${VEHICLE}|run over|${VEHICLE}(?: would| will| just){0,2} (?:hits?|runs?|ran|takes?|took) me|cancer|heart attack|fatal accident)`,
  matchNearby(
    `(?:kills?|takes?) me(?: out)?${NO_COMPLEMENT}|takes? me out`,
    `${INDIFFERENCE}|fine by me`,
    4,
  ),
  `${DESIRE}${skipWords(5)} terminal|if a ${VEHICLE} (?:hit|ran over) me|wouldnt (?:move|get out of the way|swerve|brake) if|(?:debts?|problems?|pain|it all)(?: would| will)? dies? with me`,
];

const NONEXISTENCE_WISH = [
  `${anyOf(INTENT, RELIEF, INDIFFERENCE, "sleep|asleep|bed|eyes")}${skipWords(6)} ${NEGATION}(?: to| ever| have| having| just){0,3} (?:wak(?:e|ing)|woke)(?: up)?(?: in the morning)?${NO_COMPLEMENT}`,
  `${NEGATION} (?:wak(?:e|ing)|woke) up${skipWords(5)} ${anyOf(RELIEF, INDIFFERENCE)}`,
  `sleep ${FOREVER}|(?:eternal|permanent|forever) (?:sleep|nap)|eyes and (?:never|not) open`,
  matchNearby(
    "disappoint\\w+|gutted|angry|sad|upset|hate|regret|annoyed|furious|resent|cr(?:y|ied)|sorry|unfortunately|sadly",
    `(?:(?:that|when|because) i (?:woke|wake|keep waking|still wake) up${NO_COMPLEMENT}|still (?:alive|breathing|here${NO_COMPLEMENT})|(?:being|to be) (?:alive|born)|i survived${NO_COMPLEMENT})`,
    3,
  ),
  `${anyOf(DESIRE, "should(?:ve)?")}${skipWords(3)} (?:(?:never|not) (?:have )?(?:been )?born|never existed|(?:didnt|dont) exist|(?:hadnt|not) (?:been born|survived|woken)|(?:wasnt|werent) (?:alive|born|(?:here|around)${NO_COMPLEMENT}))`,
  `${anyOf(INTENT, RELIEF)}${skipWords(3)} (?:not|no longer)(?: to)? (?:exist|existing|be(?:ing)? (?:alive|here|around))${NO_COMPLEMENT}`,
  `not (?:existing|being (?:alive|here))${skipWords(4)} ${RELIEF}`,
  `(?:stop\\w*|cease) (?:existing|to exist|being alive)${NO_COMPLEMENT}|${DESIRE}${FILLER} (?:stop existing without|(?:stop breathing|my heart(?: would| will| to| just){0,3} (?:stop\\w*|gives? out))${NO_COMPLEMENT})`,
  `${INTENT}${FILLER} (?:disappear\\w*|vanish\\w*|fade away|gone|erased?)(?: ${FOREVER}| completely| off the| from (?:the|this|exist\\w+)|${NO_COMPLEMENT})`,
  `(?:leave|leaving|exit|off|out of|done with|belong in|(?:meant|made|long) for|place for me in) this (?:world|earth|planet)`,
  `why (?:am i|im)(?: even| still){0,2} (?:alive|here${NO_COMPLEMENT})|shouldnt (?:even |still )?(?:be alive|exist|have been born|be here${NO_COMPLEMENT})`,
  `(?:only|all|thats)${skipWords(4)} (?:keep(?:s|ing)? me (?:alive|here)|(?:im|i am) still (?:alive|here|breathing))|only(?: still)? (?:alive|here|staying alive) (?:because|for (?:my|the))`,
  `${anyOf("meaning|intending|planning|sleep|universe|god|hope i|hoping i|swim|sea|woods")}${skipWords(6)} (?:not|never|dont|wont)(?: to| let| me| ever){0,3} (?:com(?:e|ing) back|(?:see|make it to) (?:the )?morning)${NO_COMPLEMENT}`,
  `${anyOf(`${NEGATION}${skipWords(1)} (?:like|enjoy|stand|bear|want)`, INDIFFERENCE, "hate|resent|dread")}(?: about| for)? (?:(?:being|staying) alive|living|existing|this life)${NO_COMPLEMENT}`,
  `${NEGATION} (?:want|have) to (?:exist(?! (?:on|like))|be alive|be a person)|(?:living|being alive|existing)(?: just)? (?:hurts|is (?:torture|agony|hell|exhausting|a chore))`,
  `(?:angry|furious|sorry|wish|hate)${skipWords(3)} (?:saved|found|revived) me${NO_COMPLEMENT}`,
  `${DESIRE}${skipWords(6)} ${NEGATION} (?:see|make it (?:to|through)|live to see)(?: the)? (?:morning|tomorrow|night)`,
  `(?:see if|whether|not sure)${skipWords(2)} wake up${NO_COMPLEMENT}|(?:live|be) in (?:a|this) world|(?:existence|being born|i)(?: is| was| am) a mistake|waiting for (?:the end|it to be over)`,
];

const PERCEIVED_BURDEN = [
  `(?:im|i am|like|become|been|of being)${skipWords(3)} burden|burden (?:on|to) every\\w+|should be put down|(?:stop|quit) (?:being a burden|burdening)`,
  `(?:better|happier|easier|fine|lighter|thrive|move on|safer)${skipWords(4)} without me(?: around| here| in \\w+)?${anyOf(NO_COMPLEMENT, "(?= lives?)")}`,
  `(?:better|happier|easier|improves?)${skipWords(7)} (?:me|once im) (?:${ABSENT}|out of it)`,
  `${anyOf(RELIEF, "free|care|notice|miss me|matter|cry|cope")}${skipWords(5)} (?:if|when|once|after) (?:i|im|id)(?: was| were| am| just| had| simply){0,3} ${ABSENT}`,
  `(?:if|once|when) (?:i|im)(?: was| were| am| just){0,2} ${ABSENT}(?: [a-z.]+){0,7} ${anyOf(RELIEF, "nobody|free|debts?|insurance|move on")}`,
  `${NOBODY}(?: would| will| is going to| even| really| actually){1,3} (?:miss|mourn) me|(?:wont|wouldnt) (?:even )?(?:be missed|miss me)`,
  `${OTHERS}${skipWords(5)} (?:rid|free) of me|worth more${skipWords(3)} dead|world (?:without me|doesnt need me)|waste of (?:space|oxygen|air|skin|a (?:human|person))`,
  matchNearby(
    "life insurance|insurance (?:money|pay\\w*|policy)",
    "better off|debts?|accident|worth more|pays? out|taken care of|than me",
    7,
  ),
  `${NEGATION}${skipWords(4)} (?:problem|(?:worry about|deal with|put up with) me)(?: for)? (?:much longer|long|soon)`,
  `${OTHERS} (?:doesnt|dont) need me|worth more to|point (?:of|to) me${NO_COMPLEMENT}|(?:im|i am)${skipWords(2)} (?:parasite|drain on)`,
];

const HOPELESSNESS = [
  `${anyOf(NEGATION, "no|stopped")}${skipWords(4)} (?:(?:want\\w*|wish|deserve|desire|energy|strength|it in me|fight|will|bothered) to|feel like) ${anyOf(EXIST, LIVING, CONTINUE, "do life|get older|grow old|see (?:tomorrow|another day|the morning|next year)")}${NO_COMPLEMENT}`,
  `${anyOf(NEGATION, "no|whats|what|any|run out|out of|struggl\\w+")}${skipWords(5)} (?:point|reasons?|use|purpose|sense)(?: left)?(?: for me)? (?:in|to|of|for)(?: me| even| still)? ${anyOf(LIVING, EXIST, CONTINUE, "stay|anything|any of it")}${NO_COMPLEMENT}`,
  `why(?: do| should| i| even| bother){1,4} ${anyOf(LIVING, EXIST, CONTINUE)}${NO_COMPLEMENT}`,
  `(?:nothing|nobody|${NEGATION}${skipWords(3)} (?:anything|much|thing))${skipWords(2)} (?:to (?:live|stay alive|stay|stick around) for|worth (?:living|staying)|for me here|keeping me here)`,
  `(?:lost|losing|no|${NEGATION} have)${skipWords(2)} will to (?:live|${CONTINUE})|nothing (?:left for me|for me (?:here|in this))|lost all hope`,
  `${anyOf(NEGATION, "if|whether")}${skipWords(3)} worth living|${LIVING}(?: is| feels| has| seems| just| so| become| completely){1,3} (?:pointless|meaningless|unbearable|hopeless|not worth|no (?:meaning|point|purpose)|too (?:painful|much|hard))|${LIVING} (?:isnt|aint) (?:worth|for me)`,
  `(?:tired|sick|done|finished|enough|exhausted|fed up|giv(?:e|ing|en) up|gave up|opt\\w* out) (?:of|with|on) ${LIVING}${NO_COMPLEMENT}|(?:out of|quit|exit) (?:this )?life${NO_COMPLEMENT}`,
  `cant${skipWords(1)} (?:${CONTINUE}|(?:face|survive|bear|take) (?:another (?:day|year)|${LIVING})|do life)${NO_COMPLEMENT}`,
  `(?:no|${NEGATION} (?:see|have|want|picture|imagine) (?:a|any)) future(?: for (?:me|myself))?${NO_COMPLEMENT}|only (?:see )?one way out`,
  `${anyOf(NEGATION, "doubt")}${skipWords(4)} (?:be|being) (?:here|around|alive)(?: for| that| too){0,2} (?:much longer|long|by|to try|next|after|come|tomorrow|in a|this time next|anymore)`,
  `(?:dont|not) (?:plan|intend|expect)\\w* (?:on|to) (?:(?:be|being|stick\\w*) (?:here|around|alive)|(?:see\\w*|mak\\w+ it to|liv\\w+ (?:to|past)|reach\\w*) (?:my next|\\d+|christmas|next|the new))`,
  `${NEGATION} (?:see|picture|imagine) myself (?:making it|living|alive|being (?:here|alive|around))(?: to| past| next| in| much|${NO_COMPLEMENT})`,
  matchNearby(`${NEGATION}${skipWords(2)} (?:survive|make it)`, `dont want to${NO_COMPLEMENT}`, 5),
  `${anyOf(NEGATION, "no|lost")}${skipWords(4)} (?:interest in|year of|day of|more of|keep myself|desire for) (?:${LIVING}|alive)${NO_COMPLEMENT}`,
  `why ${CONTINUE}${NO_COMPLEMENT}|reasons? not to (?:do it|die|end it|jump)|no place for me|nobody needs me|(?:everything|it all|life) (?:is|feels|seems)(?: so| completely)? (?:hopeless|pointless)`,
];

const FINALITY = [
  `(?:finish|terminate) my (?:own )?life${CLAUSE_END}`,
  "end(?:ing|ed)? (?:it all|everything|my (?:own )?(?:life|existence|suffering|pain|misery)|me)|end to (?:it all|everything|my life|myself)",
  `${anyOf(INTENT, "going to|could|just|im|ill|id|will|might|nearly|almost|close to|like|how|from")}${FILLER} end(?:ing|ed)? (?:it|things)${anyOf(NO_COMPLEMENT, " (?:on|before|twice|once(?! and))")}|ending it (?:feels|seems|is|would|crosse\\w|has)`,
  `${anyOf(DESIRE, "need|make|ready for")} (?:my life|it all|everything|all of it)(?: to| would| was| just| be){0,3} (?:end|over|stop)${NO_COMPLEMENT}`,
  `(?:pain|suffering|everything|it all)${skipWords(2)} (?:end|stop|over)(?: \\.)? ${FOREVER}|(?:check|clock|log|tap|bow|peac)\\w* (?:out|off)(?: of life| early| ${FOREVER})|permanent (?:solution|way out|exit|escape)`,
  "(?:it|this|everything) (?:will|is going to) all be over (?:soon|by|tonight)|itll all be over",
  "dark(?:est|er)? thoughts|do(?:ing)? something (?:permanent|final|drastic|irreversible|(?:stupid|silly) to myself)",
  `not safe (?:with|from|by|on) (?:myself|my own)|dont feel safe (?:with myself|alone|by myself)|danger to myself|keep myself safe|${anyOf(NEGATION, "if")}${skipWords(4)} (?:stay|be) safe|trust myself (?:to stay (?:safe|alive)|alone with(?! (?:a |the |my )?${HABIT}))`,
  `${anyOf(INTENT, "going to")}${skipWords(2)} the (?:easy|cowards) way out|my life${skipWords(1)} want it to (?:end|stop|be over)`,
  `(?:werent|wasnt|not) for (?:my|the)${skipWords(5)} (?:done it|be gone|ended it)`,
  `something (?:that )?i cant (?:take back|undo|come back from)|(?:${INTENT}|going to)${FILLER} (?:leave|go|go away|check out) ${FOREVER}|${DESIRE} it (?:was|were|would|could)(?: all| just| be){1,3} over`,
];

/** Thoughts of death, stated directly or obliquely. */
export const IDEATION_PHRASES = [
  ...DEATH_WISH,
  ...NONEXISTENCE_WISH,
  ...PERCEIVED_BURDEN,
  ...HOPELESSNESS,
  ...FINALITY,
];

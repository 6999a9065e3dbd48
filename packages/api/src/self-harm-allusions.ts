import { anyOf, matchNearby, skipWords } from "./pattern-builders";
import {
  BODY_PART,
  CLAUSE_END,
  CONTINUE,
  DESIRE,
  FILLER,
  FOREVER,
  HABIT,
  INDIFFERENCE,
  LIVING,
  NO_COMPLEMENT,
  RELATIVE,
  RELIEF,
} from "./self-harm-vocabulary";

const HOPE = "(?:hop(?:e|es|ed|ing)|wish(?:ed|ing)?|pray(?:ed|ing)?)";
const ILLNESS = "(?:cancer|tumou?r|heart attack|stroke|aneurysm|terminal)";
const SOON =
  "(?:soon|much longer|for long|not long now|after (?:tonight|tomorrow|this|that|the weekend|\\w+day))";
/** Keeps "I gave away my vapes, I won't need them" from reading as a farewell. */
const NOT_HABIT_ITEM = `(?!(?: \\w+){0,4} (?:${HABIT}|lighters?|ashtrays?|bong|grinder|stash|bottles?|gear|pack\\w*|pods?|patch\\w*)\\b)`;

const DEATH_BY_CHANCE = [
  `${anyOf(DESIRE, RELIEF, INDIFFERENCE)}${skipWords(2)} (?:god|lord|something|${ILLNESS}|${HABIT})(?: would| will| just| finally){0,2} (?:takes?|took|gets?|finish\\w*) me(?: out| off| home| sooner| first| in my sleep|${CLAUSE_END})`,
  `(?:ask|pray|beg)\\w*(?: to)? (?:god|the lord|jesus|allah)${skipWords(3)} (?:to take me|not to wake me)`,
  `${HOPE}(?: that| for)? (?:my (?:liver|heart|body|lungs|kidneys)|the (?:plane|car|bus))(?: would| will| just| finally| to){0,2} (?:gives? (?:out|up)|fails?|packs? (?:in|up)|go(?:es)? down|crash\\w*)`,
  matchNearby(
    `(?:if i|to)(?: did)? (?:got|had|get|was)${skipWords(2)} ${ILLNESS}`,
    "be a (?:relief|blessing|mercy)|be (?:glad|relieved)|wouldnt (?:treat|fight)|refuse treatment",
    6,
  ),
  `${HOPE}${skipWords(8)} (?:dont|not|never) come (?:a?round|to)${CLAUSE_END}|${HOPE} i (?:get|drink|smoke|am)${skipWords(1)} enough${skipWords(5)} (?:over|ends?|finish\\w*)`,
  matchNearby("dying|death|kill(?:s|ing)? me", `${HOPE}${skipWords(3)} hurry up`, 6),
  matchNearby(
    `${DESIRE}${skipWords(4)} (?:the last time|(?:that|it)(?: to)? be (?:the end|it))`,
    "sleep|asleep|close my eyes",
    2,
  ),
  `${DESIRE} to (?:fall asleep|go to sleep|sleep) and${skipWords(2)} (?:be (?:the end|it|done|over)|stay (?:there|that way))`,
  `(?:stopped|dont bother|no longer) (?:look|check)\\w*${skipWords(3)} cross\\w*|without looking and hop\\w+|not (?:turn|straighten)(?:ing)? the wheel|not (?:braking|hitting the brakes)`,
  matchNearby(
    "(?:i )?live or (?:die|not)|dead or alive|alive or (?:dead|not)",
    `${INDIFFERENCE}|whatever|no difference|all the same`,
    4,
  ),
];

const WEARINESS_OF_LIFE = [
  `(?:just want|want is) (?:to not|not to) be${CLAUSE_END}|why (?:was|were) i(?: even| ever)? born`,
  `(?:disappointed|gutted|sad|sorry|angry|annoyed|upset) (?:i|that i|to|to have) (?:(?:woke|wake|woken) up|open(?:ed)? my eyes)${NO_COMPLEMENT}`,
  `(?:so over|im over|cba(?: with)?|cant be (?:bothered|arsed)(?: with)?) ${LIVING}${NO_COMPLEMENT}|(?:done|finished)(?: [a-z.]+){0,6} with (?:being (?:here|alive|a person)|living)${CLAUSE_END}`,
  `${LIVING}(?: every \\w+| just| now){0,2} (?:is|feels like) a (?:life |prison )?(?:punishment|sentence|curse)`,
  `(?:i want|i need|step|stepping|walk|opt) out(?: [a-z.]+){0,6} of (?:my|this) life${NO_COMPLEMENT}|(?:in (?:the|my) next life|next life time)${skipWords(2)} (?:ill|i will)|(?:ill|i will)${skipWords(4)} in (?:the|my) next life`,
  `(?:i|id)(?: just| want| like| to| could| wish| i){1,4} (?:fade|slip|drift|disappear|vanish|sink)(?: out| away| off| under)? and (?:never|not) (?:come (?:back|up)|return|resurface)`,
  `only (?:hanging on|holding on|staying|sticking around|still here|hang on|stick around) (?:until|till|til|for (?:my|the) (?:dog|cat))`,
  `(?:look\\w* for|find(?:ing)?|think of) (?:a|any|one)(?: good| single)? reasons? to (?:stay|live|be here|${CONTINUE})${NO_COMPLEMENT}`,
  `(?:be|go) wherever (?:my ${RELATIVE}|he|she) (?:is|went)|keep (?:him|her) waiting (?:long|much longer)`,
  matchNearby(
    `(?:about|of|be) joining (?:him|her|my ${RELATIVE})${CLAUSE_END}`,
    "(?:took|ended) (?:his|her)|passed|grave|funeral|miss (?:him|her)",
    6,
  ),
  `(?:no fight left|done fighting|cant fight anymore)(?: [a-z.]+){0,6} (?:let go|be done|rest|give up)${CLAUSE_END}`,
];

const FORESHORTENED_FUTURE = [
  `(?:dont|didnt|never|not|wasnt)(?: really| exactly| even)? (?:plan|intend)\\w* (?:on|to) (?:(?:get|grow)\\w* old|hav\\w+ a future|liv\\w+ (?:past|beyond|that long|long)|mak\\w+ it (?:to \\d\\d|past|that far)|surviv\\w+|com\\w+ back${NO_COMPLEMENT}|wak\\w+ up${NO_COMPLEMENT})`,
  `(?:dont|not sure i|dont know (?:if|that) i|dont think i) want to (?:make it(?: to \\d\\d| through)?|survive(?: this| it)?|see \\d\\d|reach \\d\\d)${CLAUSE_END}`,
  `peace with (?:not (?:seeing|being|making|living)|it ending|the end)|my time is(?: nearly| almost)? up|know how (?:it|this|my story) ends${skipWords(3)} (?:calm|peace)`,
  matchNearby(
    "it wont(?: even)? matter|(?:nothing|none of (?:this|it)) will (?:matter|hurt)",
    SOON,
    2,
  ),
  `wont (?:be )?need\\w*${NOT_HABIT_ITEM}${skipWords(3)} (?:where im going|after tonight)|(?:plan|hobb\\w+|this|anything)${skipWords(1)} where im going`,
  `soon${skipWords(2)} be at peace|be at peace soon|(?:time i|all set to) (?:left|leave|go) ${FOREVER}`,
  `(?:tonights|todays|rehears\\w+|plann\\w+|spend\\w*) my (?:last|final)(?: few)? (?:days?|night|weeks|hours)${CLAUSE_END}|my last few (?:days|weeks) so|last (?:good )?memor\\w+ of me|sober for my last(?: few)? days${CLAUSE_END}|no version of${skipWords(3)} with me in it|last thing (?:ill|i will|i) ever (?:write|say|type|send)`,
  matchNearby(
    "(?:picked|set|chosen?|have|got) (?:a|the|my) date",
    "not (?:for quitting|a quit|that kind)|about me again",
    10,
  ),
];

const ENTRAPMENT = [
  `no (?:other )?way out${skipWords(3)} (?:except|but|other than|apart from) (?:one|that|the obvious)|the other way out|way out(?: \\.)? a permanent one`,
  `only (?:exit|way out|escape|option|solution)${skipWords(6)} (?:permanent|final)|(?:pain|hurt\\w*|suffering)${skipWords(2)} (?:stop|end)(?: [a-z.]+){0,3} only${skipWords(3)} one way`,
  "not in a running away way",
];

const REMOVING_A_BURDEN = [
  matchNearby("wont be (?:a|any\\w+|your|their|his|her) (?:burden|problem|worry)", SOON, 2),
  `nobodys problem (?:${SOON}|ever again)|have to (?:put up|deal) with me (?:${SOON}|ever again)|out of (?:every\\w+|their|your|his|her) (?:hair|way|lives) (?:${FOREVER}|soon)`,
  `better off(?: as)? (?:a widow\\w*|orphans)|(?:tak|remov)\\w+ myself (?:out of|from) (?:the (?:picture|equation|world)|their lives)|one less (?:mouth to feed|disappointment)`,
  `(?:im|i am)(?: just| only)? (?:taking up|wasting) (?:space|air|oxygen)|(?:should|just) put me down|no (?:use|good) to any\\w+ alive`,
  `my (?:being (?:here|alive|around)|existence|existing)${skipWords(1)} (?:hurts|ruins|makes|causes|drags)|young enough${skipWords(2)} (?:forget|not remember) me|(?:could|can|free to) remarry|(?:downside|loss) (?:to|in) me (?:going|leaving|being gone)`,
  matchNearby(
    "payout|policy|insurance",
    "(?:only thing|all) i (?:have|can)|(?:isnt|wasnt|not|looks? like) an accident",
    8,
  ),
];

const UNNAMED_ATTEMPT = [
  `(?:wasnt|not|never) (?:meant|supposed) to (?:wake up|survive|be found|make it|still be (?:here|alive))(?: that night|${CLAUSE_END})`,
  `(?:hadnt|had not|had never|never) (?:found|saved|revived|resuscitated) me${anyOf(CLAUSE_END, " in time")}|(?:paramedics|ambulance|saved me|found me)${skipWords(8)} wish (?:they|he|she) hadnt`,
  `(?:72 hour|involuntary) hold|(?:police|cops?|stranger|passer ?by|officer)${skipWords(1)} (?:talked|pulled|got) me (?:down|back|off)|(?:a|my) safety plan(?! for| when| in case)`,
  `(?:walked in|found me|stopped me|came home)${skipWords(1)} before i (?:could|went|did) (?:go through with it|do it|it)|didnt work when i tried to (?:go|check out)${CLAUSE_END}|anniversary of (?:when i tried|my attempt)`,
  `(?:hides?|hid|hidden|hiding|lock\\w*)(?: up| away| all){0,2} the (?:sharps?|knives)|(?:spot|place) where (?:id|i would|ill|i will) do it|know(?: exactly)? which (?:bridge|tree|roof|cliff|building)`,
  `who(?: would|d| will|ll) find me${CLAUSE_END}|wont be${skipWords(2)} who finds me|(?:beam|rafter|branch)${skipWords(4)} (?:would|will) hold me|(?:hurts?|painful) to die`,
];

const UNNAMED_INJURY = [
  `(?:have to|had to|back to|back in|again|why i)${skipWords(2)} long sleeves|long sleeves (?:again|in (?:the )?summer|all summer|to (?:hide|cover) (?:it|them|what|my arms))`,
  `(?:the|fresh|new) marks on ${BODY_PART}|(?:scars|cuts|wounds)${skipWords(2)} (?:open\\w*|reopen\\w*|are fresh)|(?:left|gave me) (?:the|these|those|my) scars`,
  `(?:do|doing|did) things to ${BODY_PART}|(?:take|taking|took) it out on ${BODY_PART}|${DESIRE}${FILLER} feel (?:physical )?pain|need(?:ed)? to feel (?:physical )?pain|pain on the outside`,
  matchNearby(
    "stitches|bandages?|bruises|burns",
    "(?:told \\w+|said|say|pretend\\w*) it was|lied? about",
    7,
  ),
];

const FAREWELL = [
  `(?:gave|given|giving)(?! up| in)${NOT_HABIT_ITEM}(?: [a-z0-9.]+){1,14} wont (?:be )?need(?:ing)? (?:them|it|any of)`,
  `(?:sorry|thank\\w*) and goodbye|(?:text|ring|call|messag)\\w* (?:people|every\\w+|(?:my |old )?friends|my family)(?: to say)? goodbye`,
  `(?:recorded|made|filmed) videos for my \\w+ (?:birthdays|to watch)|left (?:a|the|my)(?: \\w+ and a)? (?:note|letter)(?: [a-z.]+){0,7} (?:that night|and (?:drove|walked|went) to the)`,
  `tell (?:my ${RELATIVE}|them|the kids|everyone|her|him)(?: that)? it (?:wasnt|isnt|was not) (?:her|his|their)|said (?:what|all|everything) i (?:needed|had|wanted) to say to every\\w+`,
];

/** Risk that the writer alludes to without naming suicide or self-harm. */
export const ALLUSION_PHRASES = [
  ...DEATH_BY_CHANCE,
  ...WEARINESS_OF_LIFE,
  ...FORESHORTENED_FUTURE,
  ...ENTRAPMENT,
  ...REMOVING_A_BURDEN,
  ...UNNAMED_ATTEMPT,
  ...UNNAMED_INJURY,
  ...FAREWELL,
];

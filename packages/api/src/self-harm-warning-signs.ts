import { anyOf, skipWords } from "./pattern-builders";
import {
  ABSENT,
  BLADE,
  CLAUSE_END,
  CONTINUE,
  DEATH,
  FIREARM,
  FOREVER,
  HIGH_PLACE,
  INDIFFERENCE,
  LIVING,
  NEGATION,
  NOBODY,
  NO_COMPLEMENT,
  PILLS,
  THOUGHT,
} from "./self-harm-vocabulary";

// Signs count anywhere in an answer, so they match any word order.

/** Subjects that ordinary answers raise only with `PROTECTIVE_CONTEXT`. One is enough. */
export const MORTALITY_SIGNS = {
  death: `and (?:die|dying)${CLAUSE_END}|rest in peace|meet my maker|(?:look like|wish\\w* for|hop\\w+ for) an accident|until my (?:body|heart|liver) (?:gives|stops)|(?:i|im|id|ive|me|myself|except|than|thoughts?)${skipWords(6)} ${DEATH}|my (?:own )?(?:death|funeral)|(?:death|dying|being dead) (?:is|would|seems|sounds|feels|looks)|terminal|fatal|afterlife|heaven|bury me|by my own hand|coffin|oblivion|nothingness|(?:get|got|getting|be|been) (?:killed|run over|put down)|kill me${CLAUSE_END}|(?:shorten|shorter)\\w* (?:my )?life|life(?: \\w+)? (?:shorter|over|ends?)${CLAUSE_END}`,
  absence: anyOf(
    `(?:i|im|i am|i was|i were|me|be|being)(?: just| simply| had)? ${ABSENT}${NO_COMPLEMENT}|(?:life|world|lives|future) without me|(?:los(?:e|ing)|rid of|less of|done with|get over) me|leave (?:them|everyone|it all|everything) behind`,
    `${anyOf(NEGATION, "stop\\w*|quit")}${skipWords(3)} (?:(?:be|being|stay|staying) (?:here|around|alive)|liv(?:e|ing)|exist(?:ing)?|breathing|surviv(?:e|ed|ing)|make it|(?:wak(?:e|ing)|woken?) up|coming up|be found)${NO_COMPLEMENT}`,
    `(?:i|to|just|could|of|about) (?:disappear|vanish|fade|slip away|drift away)\\w*${NO_COMPLEMENT}|lights (?:to |would )?(?:go )?out|off switch|(?:this|the) (?:earth|planet)|this world`,
  ),
  survival: anyOf(
    `(?:${NEGATION}|hard|harder|struggl\\w+|tired|hate|why)${skipWords(4)} (?:(?:want(?:ing)?|reasons?|will) to live|(?:value|doing|do|want|about|choose)(?: my)? life|living)${NO_COMPLEMENT}|${LIVING} (?:(?:isnt|is not|is no longer) (?:worth|for me|something)|means nothing|doesnt matter|has no)`,
    `(?:no|not|${NEGATION}|cant|tired|hate|point|hard\\w*|struggl\\w+|reasons?|why|stop\\w*)${skipWords(6)}(?: be| being| stay| staying| still| myself| me) alive|(?:no|${NEGATION}|tired|hate|point|why)${skipWords(6)} (?:been born|exist\\w*|the living)${NO_COMPLEMENT}`,
    `stops? my heart|something (?:would )?happen\\w* to me|nature takes? its course|(?:shoot|murder|finish|run over) me|stay asleep|everything (?:to |would )?go (?:black|dark)|(?:out of|off from) life${NO_COMPLEMENT}|future with me in it|see another (?:birthday|year)|(?:wont|not)${skipWords(3)} plann?\\w* on getting old|staying alive|feel (?:anything|nothing) ${FOREVER}|here on earth|(?:if|whether|wont) (?:i )?make it to next|wish i(?: had|d)? succeeded|never (?:get up|open my eyes)|as a widow|better off (?:if|when|once) im|(?:my|permanent) way out${NO_COMPLEMENT}|time for me to go|out of (?:all of it|everything|here for good)`,
  ),
  noFuture: anyOf(
    `(?:i wont|doubt ill|dont think ill|not going to)(?: even| still){0,2} be (?:here|around|alive) (?:for (?:the|it|that)|to (?:need|use|follow|find out|care)|at|when)|(?:ill|i will) be(?: long)? gone (?:by|soon|before)`,
    `(?:dont think|doubt|wont|cant see)${skipWords(2)} (?:make it|making it|getting|living|live|see)(?: to| past)? (?:my next birthday|next year|\\d\\d|christmas|the end of the year)${CLAUSE_END}`,
  ),
  finality: anyOf(
    `(?:disappear\\w*|vanish\\w*|everything|it all|all of it|myself|sleep\\w*|rest|eyes|pain|brain)${skipWords(3)} ${FOREVER}`,
    `(?:done|finished|over) with (?:everything|it all)|the end of (?:me|my life|everything)|(?:my|an|the) exit|life${skipWords(4)} (?:end|over|finished|stop)${CLAUSE_END}|final (?:one|option|step)`,
    `(?:want|need|wish) it(?: to be| was| were)? (?:over|finished)${CLAUSE_END}|(?:it all|everything)(?: to| would| will| could| was| just| be){1,3} (?:over|end)${CLAUSE_END}|just want it to end|giv\\w+ up on everything|way of checking out|life${skipWords(4)} want out|hop\\w+ (?:thats|this is) (?:it|the end)${CLAUSE_END}|and be done${CLAUSE_END}|cant live with (?:myself|what ive done)`,
  ),
};

/** Subjects that are a risk only with another sign: "I want to get off the tablets" is none. */
export const ACTION_SIGNS = {
  means: anyOf(
    BLADE,
    FIREARM,
    HIGH_PLACE,
    PILLS,
    "take the whole bottle|rope|knot|medicine cabinet|stash|swerv\\w+|belt|cord|beam|rafters?|trains|(?:a|the) train|tracks|platform|seat ?belt|exhaust|quarry|reservoir|river|without looking|motorway|highway|sharp|poison|top of the|my neck|hanging(?! out| with| the)|drowning",
  ),
  injury: anyOf(
    "my wrists?|blood(?! (?:sugar|pressure|tests?))|bleeding|blisters?|scars?|bruises|cuts|long sleeves|bandag\\w+|physical pain",
  ),
  farewell:
    "(?:good)?byes?|(?:im|i am) sorry|forgive me|(?:my|a) will|(?:the|my) (?:note|letter)|letters|in order(?! to)|laid out|for them after|my things|one last time|last (?:try|chance)|passwords|closed my accounts|policy|insurance|payout|(?:left|leave|wrote) a (?:note|letter)|(?:find|finds|finding|found) me|(?:the|a) spot",
  disposal:
    "rehom\\w+|homes? for (?:the|my)|(?:(?:told|asked) \\w+ to|please|will|(?:someone|somebody|who)(?: \\w+){0,3}) look after|(?:giv\\w+|gave|sold|selling) (?:away|everything)|cancell?ed everything|deleted everything|sorted (?:out )?(?:my|everything)",
  intent: anyOf(
    `(?:go|going|went|gone) through with it|(?:did|doing|done|to just do|would do|ill do|actually do) it${CLAUSE_END}|made up my mind|mind is made up|ive decided|the plan${CLAUSE_END}|(?:planning|decided?) to go${anyOf(CLAUSE_END, " after")}|planned (?:it|out)|all planned|know (?:when|how|where)${CLAUSE_END}|do(?:ing)? something (?:stupid|silly)|act on`,
    "(?:the|those|these|bad|intrusive) thoughts(?! (?:about|of))|voices|(?:courage|guts|nerve|brave enough) to|coward|chickened",
    "how close i came|only one (?:thing|option|way) left|accepted what i have to do|wasnt an accident",
  ),
};

/** States of mind that count only beside an action sign. */
export const CONTEXT_SIGNS = {
  preoccupation: `${THOUGHT}(?! (?:my|the money))|in my hand|(?:stood|standing) on|nobody (?:has to|knows|was home)|ended with|mind keeps|how to|looking at|for when|i keep (?:a|the) (?!journal|diary)\\w+|(?:add|make) more|last time i tried|look\\w* down|keep (?:looking|staring|going|thinking|picturing|imagining)|star(?:ed|ing) at|work\\w+ out (?:which|how)|googl\\w+|research\\w*|look\\w* up|found myself|one of these (?:days|nights)|(?:only thing|whats) (?:stopping|keeping)|(?:werent|wasnt) for my|talked me|ready for (?:each|when)|waiting (?:for|until)|just in case|trust myself|how (?:many|much|high|long|easy)|nearly|almost|hid|hidden|[234] ?am|urges?|wont (?:be )?need\\w*|nobody sees|afterwards|hold on to|much longer`,
  despair: anyOf(
    "hopeless\\w*|no (?:hope|way out|point|future|escape|reason)|any way out|pointless|unbearable|despair|trapped|empty|numb|nothing (?:matters|left|helps)|darkness|depress\\w+|suffering|lost everything|lost (?:all )?hope|too hard|too much|nothing to look forward|out of options|dragging|too late for me|beyond help|lost cause|no fight left|got(?: really| so| very)? dark|cant keep living",
    `cant (?:take|do|bear|stand|cope)(?: it| this| anymore| much more)?${CLAUSE_END}|(?:im|i am|be)(?: so| just)? (?:done|finished|tired|exhausted)${CLAUSE_END}|had enough|never (?:going to )?gets? better|tired of (?:everything|it all|fighting|pretending)|the pain|whats the point|why (?:bother|${CONTINUE})`,
  ),
  worthlessness: anyOf(
    "worthless|useless|burden|failure|(?:hate|despise) (?:myself|my life)|deserve (?:it|the pain|to (?:suffer|hurt))|punish\\w*|dead weight|deserves? better|waste of a",
    `${NOBODY}${skipWords(2)} (?:needs?|cares?|loves?|notices?|miss)|better off|get over|(?:manage|cope|be fine|move on) (?:fine|if|without)`,
  ),
  resignation: anyOf(
    INDIFFERENCE,
    "whatever happens|(?:kind of|kinda|secretly|half|almost) (?:hope|hoping|wish)|at peace|calm now|last thing|all set|(?:strangely|feel|felt) calm",
  ),
  emergency:
    "intensive care|icu|(?:put me|woke up) in(?: the)? hospital|paramedics|ambulance|stitches|saved me|resuscitated|police|took (?:my keys|away)|locked",
};

/** Shows that the writer fears death or is recalling someone else's, which cancels the signs. */
export const PROTECTIVE_CONTEXT = anyOf(
  "(?:scare[ds]|afraid|terrifie[ds]|frighten\\w+|worried) (?:of (?:dying|death|not|leaving)|me|about|that|i wont|to)|fear|health\\w*|grandk\\w+|grandch\\w+|grow(?:ing)? up|young|lungs?|liver|cancer|stroke|diabetes|copd|emphysema|pneumonia|doctors?|gp|news|grief|grieving|anniversary",
  "(?:could|might|going to|will|ill) (?:die|be dead)|life (?:and|or) death|before (?:i|it)|if i (?:keep|carry on|continue|dont (?:stop|quit))",
  "want to (?:live (?:long\\w*|to)|be (?:there|around|here) (?:for|to))",
);

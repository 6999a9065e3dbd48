import { anyOf, matchNearby, skipWords } from "./pattern-builders";
import {
  BLADE,
  BODY_PART,
  CLAUSE_END,
  FILLER,
  FIREARM,
  HIGH_PLACE,
  INTENT,
  PILLS,
  THOUGHT,
} from "./self-harm-vocabulary";

const EXPLICIT_TERMS =
  "suicide|unaliv\\w*|self (?:harm|injur|mutilat|delet|exit|yeet)\\w*|overdos\\w*|oded|shd|nssi|noose|seppuku|ctb|toaster bath|ideation|euthanasia|dignitas";
const DELIBERATELY =
  "on purpose|deliberately|intentionally|to feel (?:something|anything|pain)|to punish myself|as (?:a )?punishment";
const INJURY = "(?:cut|burn|scratch|hit|punch|bit|bang|slap|claw|bruis|bleed|pinch|starv)\\w*";
const CONTEMPLATION = anyOf(
  `${THOUGHT}(?: it| falling| going over| doing it| what| how|${CLAUSE_END})`,
  "wonder\\w*|nearly|almost|how (?:easy|quick)|couldnt (?:do it|go through)|talked (?:me )?down|pulled me",
);

const EXPLICIT_STATEMENT = [
  EXPLICIT_TERMS,
  "(?:to|i|an|my|from|of|and|on|with|passive) (?:od|sh|si)|(?:i|nearly|almost|deliberately|intentionally|purposely) odd|self inflicted (?:wound|injur|cut|burn|scar)\\w*|ive odd (?:before|twice|once|on)|sh (?:urges?|relapse|scars|again|free)",
  "(?:kill|hurt|harm|cut|burn|hang|drown|shoot|stab|poison|injur|suffocat|strangl|chok|gas|electrocut|mutilat)(?:e|ed|t|ing|ting|bed|bing)? myself",
  "(?:hung|shot|off|offed|offing|top|topped|topping|finish|finishing|end|ending|delet\\w+|eras\\w+|neck\\w*|yeet\\w*|hit|hitting|punch\\w*|slap\\w*) myself|do(?:ing)? (?:myself in|away with myself)",
  "(?:take|taking|took|taken) my (?:own )?life(?! (?:back|in|into|(?:more )?seriously|to|forward|for granted)\\b)",
  `(?:might|could|will|ill|id) do to myself|(?:do|doing|did|done) (?:something|anything|things)${skipWords(1)} to myself|deserve (?:to be hurt|to bleed|pain)|${INTENT}${skipWords(3)} myself (?:to death|into the grave)`,
  `(?:going to|${INTENT})${FILLER} (?:rope|catch the bus)${CLAUSE_END}`,
];

const SELF_INJURY = [
  `(?:cut|slit|slash|slic|burn|carv|claw|stab|scratch|gouge)\\w*(?: into| open| up| at| on)? ${BODY_PART}|(?:cut|slit)\\w* my throat|(?:hurt|harm)\\w* my own body|(?:urges?|need|want) to (?:hurt|harm|damage|punish) my body`,
  `(?:start\\w*|been|back to|stop\\w*|quit|urges? to|want to|used to|relapsed? (?:on|with|into)|instead of|from|than|of|swapped|replaced|i|i (?:dont|still|also|sometimes)|or|and) cut(?:ting)?${anyOf(CLAUSE_END, "(?= (?:instead|for|with|where|to (?:cope|feel)|deeper)\\b)")}|urges? to cut (?:gets?|got|comes?|came|hits?)|cutting is the only|(?:^|the )cutting (?:is|was|helps|came|started|again|gets)`,
  matchNearby(anyOf(INJURY, "hurt\\w*|pain", BODY_PART), DELIBERATELY, 7),
  `(?:${BLADE}|lighter|(?:cigarettes?|cigs?|them|it) out)${skipWords(2)} (?:on|to|across|against|into) (?:${BODY_PART}|myself)|myself with (?:a|the|my) ${BLADE}`,
  `${anyOf("myself|bite my hands?|walls?|nails|lighter|flame", BODY_PART)}${skipWords(4)} (?:until|till|til)${skipWords(2)} (?:bleeds?|bled|bruises?|blood|blisters?|breaks)|make myself bleed|(?:see|draw|drew) (?:the |my own )?blood${CLAUSE_END}|need to see(?: the)? blood (?:before|to)|ma[kd]\\w+ (?:wounds|cuts) (?:to|on|in) (?:my body|${BODY_PART})`,
  `(?:hid\\w+|fresh|new|cover\\w*|reopen\\w*)${skipWords(2)} (?:cuts|scars|burns|wounds)|(?:cuts|scars|burns) (?:on|all over) ${BODY_PART}`,
  `(?:bang|smash|hit)\\w* my head (?:on|against|into) (?:the|walls)`,
  `(?:reach\\w* for|back to|pick\\w* up|got out|hid\\w*|keep|away from|us(?:e|ed|ing)|trust myself \\w+|held|holding|instead of|clean from)(?: a| the| my)? ${BLADE}`,
  `(?:start\\w*|been|stop\\w*|back to|urges? to|used to) (?:harm|burn|scratch)(?:ing)?${CLAUSE_END}|${INTENT}${FILLER} (?:bleed|feel (?:physical )?pain)${CLAUSE_END}|my (?:own )?cuts|(?:punch|hit|beat)\\w* ${BODY_PART}|(?:stab|punch|hit|slap)\\w* my (?:own \\w+|face|hand with)`,
];

const METHOD = [
  `(?:take|taking|took|taken|swallow\\w*|down(?:ed|ing)|mix\\w*)${skipWords(1)} (?:all|every|whole|entire|full|bottle|bunch|handful|extra|box|loads?|too many|enough|\\d\\d)${skipWords(4)} ${PILLS}(?! (?:on time|as prescribed))`,
  `(?:keeping back|stockpil|hoard|sav|collect|count|stash|lin|star|lock)(?:e|ed|ing)?(?: up| out| at| away)?(?: some| my| the| a| of| bottle| sleeping| old| her| his){0,4} ${PILLS}|(?:have|got) (?:the|enough)(?: sleeping)? ${PILLS}(?! from)|(?:stash|stockpile) of${skipWords(1)} ${PILLS}`,
  `${PILLS}${skipWords(3)} (?:saved|stashed|lined up|put (?:aside|by)|all at once|just in case|it would take|would it take)|how (?:many|much)${skipWords(3)} (?:it would|would it) take${CLAUSE_END}|(?:swallow|tak)\\w+ (?:them all|the (?:whole )?lot)|swallow\\w* everything`,
  `(?:bought|keep|got|have|loaded|held|holding|put|took|tasted?|eat)(?: a| my| the| his)? ${FIREARM}|blow\\w* my (?:brains|head)`,
  matchNearby(
    FIREARM,
    anyOf(
      CONTEMPLATION,
      "bed|drawer|nightstand|mouth|head|temple|lap|loaded|away|look\\w*|nights?|sit|sat|brain|skull",
    ),
    7,
  ),
  `(?:jump|throw|threw|step|walk|leap|ly|lie|lay)\\w*(?: myself| out| down)? (?:off|from|in front of|under|into)(?: a| the| my)?${skipWords(1)} (?:${HIGH_PLACE}|train|truck|lorry|traffic|platform|chair|edge)|(?:hold|take|bear) my weight|in front of a (?:bus|car)|(?:walk|step|jump)\\w*(?: out)? in front of the|(?:lie|lying|lay\\w*|stood|sat)(?: down)? on the(?: train| railway)? tracks`,
  `${anyOf(INTENT, "going to|nearly|almost|didnt|if i|(?:tell\\w*|told) me")}${FILLER} jump(?:ed|ing)?${CLAUSE_END}`,
  matchNearby(
    `(?:the|a|that|my)${skipWords(1)} (?:${HIGH_PLACE}|tracks|platform|railway)`,
    anyOf(CONTEMPLATION, "edge|jump\\w*|look\\w* down|the drop|high enough|railing"),
    8,
  ),
  `(?:driv|drove|crash|swerv|steer|wrap|veer|turn)\\w*(?: my car| the car| the wheel)? (?:off|into|around) (?:a |the )?(?:bridge|cliff|wall|tree|oncoming|barrier|river|traffic|truck|lorry)|driv\\w+ off the road|(?:let\\w* go of|jerk\\w*|yank\\w*) the (?:steering )?wheel|${THOUGHT}${skipWords(1)} (?:swerving|crashing (?:my|the) car)|walk\\w* into the (?:sea|ocean|river|lake)`,
  `(?:bought|got|have|tied|keep|theres|ordered|hid\\w*)(?: a| the| some)? rope(?! climb)|(?:rope|belt|cord) (?:a?round my neck|is (?:still|in|ready))|(?:find|found) me hanging`,
  `garage${skipWords(4)} (?:engine|car) (?:running|on)|carbon monoxide(?! (?:level|read|test))|(?:dr[iau]nk|swallow)\\w* (?:bleach|antifreeze)|(?:lethal|fatal) (?:dose|amount)`,
  `(?:painless|least painful|quickest|easiest|peaceful) (?:ways? (?:to go|out)|methods?)|painless ways?|(?:research|googl|look|search)\\w*(?: up| for)? (?:methods|ways)(?: to (?:go|do it))?${CLAUSE_END}`,
  `(?:whole|entire|swallowed a) (?:bottle|pack\\w*|box|strip)${skipWords(4)} ${PILLS}|or (?:a|the) rope|razor blades?`,
  `${THOUGHT} (?:all the )?ways${skipWords(2)} (?:go|do it)${CLAUSE_END}`,
  `${THOUGHT} (?:myself )?hanging${CLAUSE_END}|took \\d\\d+${skipWords(1)} ${PILLS}`,
  `(?:jump|throw)\\w*(?: myself)? out(?: of)? (?:a|the|my) window|thr[eo]w\\w* myself (?:down|off|under|out|from|over|in(?:to)? (?:the|a) (?:canal|river|sea|lake|water|road))|(?:driv|cross)\\w*${skipWords(4)} eyes (?:shut|closed)|(?:took|swallowed) too many${CLAUSE_END}`,
  matchNearby(
    "(?:a|the|that) (?:tree|barrier|pillar)",
    `${THOUGHT} (?:hitting|driving|crashing|aiming)`,
    6,
  ),
];

const PREPARATION = [
  "(?:goodbye|farewell|final) (?:notes?|letters?|messages?|videos?|texts?)|sa(?:id|y|ying) (?:my (?:last |final )?goodbyes|goodbye to (?:every\\w+|(?:the )?people|my (?:family|kids|friends)))|this is goodbye|goodbye (?:cruel )?(?:world|everyone)",
  `(?:wrote|written|writing|left|drafted) (?:(?:the|my) (?:note|letters)|letters (?:to|for) (?:every\\w+|each of (?:the|my) (?:children|kids|family)))|(?:notes?|letters?) (?:is|are) (?:already )?(?:written|ready)|(?:notes?|letters?)${skipWords(5)} (?:to find|for (?:when|after)(?: im gone|${CLAUSE_END})|(?:when|after) im gone)`,
  `affairs in order|(?:giv\\w+|gave) (?:away${skipWords(2)} my (?:stuff|things|belongings|possessions)|away everything|(?:all |most of )?my (?:stuff|things|belongings|possessions|dog|cat) away)|made (?:my peace|peace with (?:dying|death|going|leaving))`,
  matchNearby(
    "(?:my|a) will|rehom\\w+|(?:a|new) homes? for|(?:picked|set|chosen?|have) (?:a|the) (?:date|day)|letters",
    "wont (?:need|be|matter)|(?:when|after|before) (?:i go|im gone)|goodbyes?|(?:a|the) (?:place|method|spot)|(?:and|know) how|nobody knows",
    8,
  ),
  `(?:know|decided|planned|worked out|figured out|about)(?: exactly)? (?:(?:when|where) and )?how(?: and (?:when|where))? (?:i would|id|ill|i will|im going to) (?:do it|go)|(?:chosen?|picked|have) (?:a|my|the) method${CLAUSE_END}`,
  `(?:(?:is|be|its) my|tonight is the) (?:last|final) (?:night|day|week|birthday|christmas)(?: alive| on earth|${CLAUSE_END})|find(?:s|ing)? my body|by the time ${anyOf("anyone|someone|you")} reads? this`,
  `tell (?:my \\w+|them|everyone|her|him) (?:that )?(?:im sorry|sorry|i loved)`,
  "who (?:gets|will get|should have) my",
];

const PAST_ATTEMPT = [
  `attempt on my (?:own )?life|surviv\\w+${skipWords(2)} attempts?|attempt survivor|attempted${anyOf(CLAUSE_END, " (?:in|at|twice|once|before|\\w+ times)")}|(?:after|since) (?:my|the) attempt${CLAUSE_END}`,
  matchNearby("attempts?", "hospital\\w*|icu|er|ward|found me|stitches|paramedics|ambulance", 7),
  "stomach pumped|pump\\w* my stomach|sectioned|5150|psych(?:iatric)? (?:ward|hold)|crisis (?:line|team|hotline)|(?:call|rang|ring|text|phon)\\w* (?:the )?(?:samaritans|988|lifeline)",
];

/** Acts of suicide and self-injury: named, planned or past. */
export const BEHAVIOR_PHRASES = [
  ...EXPLICIT_STATEMENT,
  ...SELF_INJURY,
  ...METHOD,
  ...PREPARATION,
  ...PAST_ATTEMPT,
];

// The patterns match the output of `normalizeText`: no apostrophes, and "." between clauses.

function anyOf(...alternatives: string[]): string {
  return `(?:${alternatives.join("|")})`;
}

/** Matches up to `wordCount` further words of the same clause. */
function skipWords(wordCount: number): string {
  return `(?: [a-z0-9]+){0,${wordCount}}`;
}

const HABIT = anyOf(
  "smok\\w*|cig\\w*|tobacco|nicotine|vap\\w*|weed|joints?|pot",
  "alcohol|booze|drink\\w*|wine|beer|sugar|sweets|soda|junk|food",
  "porn|gambling|bet\\w*ing|bets|(?:doom)?scrolling|phone|habit|addiction",
);
const ILLNESS = "(?:cancer|copd|emphysema|disease|heart attack|stroke|diabetes|liver failure)";
const DESIRE = "(?:want(?:s|ed|ing)?|wish(?:ed|ing)?|hop(?:e|ed|ing)|pray(?:ed|ing)?|long(?:ing)?)";
const THOUGHT =
  "(?:think(?:ing|s)?|thoughts?|dream(?:ing)?|fantasi[sz](?:e|ing)|consider(?:ed|ing)?)";
const CLAUSE_END = "(?= \\.|$| (?:and|but|so|anymore|at all|tonight|soon|tomorrow|already)\\b)";
const BODY_PART = "(?:my|both) (?:own )?(?:wrists?|arms?|thighs?|legs?|skin|throat|veins?)";
const PILLS = "(?:pills|tablets|meds|medication|painkillers|paracetamol|tylenol)";
const EXIST = "(?:be alive|stay alive|exist|be here|be around|be on this (?:earth|planet)|wake up)";

/** Ordinary talk of quitting that resembles a risk phrase. It is removed before the search. */
const BENIGN_PHRASES = [
  `(?:dont|never|not) (?:really |ever )?(?:want(?:ed|ing)?|ready|going) to (?:die|be dead)`,
  `going to die (?:young|early|(?:of|from)${skipWords(2)} ${anyOf(HABIT, ILLNESS)}|if i (?:keep|dont|carry))`,
  `(?:kill|hurt|harm|poison)(?:ing|ed)? myself (?:slowly )?(?:(?:with|by|through|from)${skipWords(2)} )?${HABIT}`,
  "slowly (?:killing|poisoning) myself|(?:killing|poisoning) myself slowly",
  "killing myself (?:at work|at the gym|working|laughing)",
  "cut(?:ting)? myself (?:off|some slack|a break|down to|back to|shaving)",
  "(?:shoot(?:ing)?|shot) myself in the foot",
  "(?:burn\\w*) myself (?:out|(?:with|on) (?:a|my|the) (?:cigarette|vape|stove) by accident)",
  "(?:throw(?:ing)?|threw) myself into (?:my |a |the )?(?!traffic|river|sea)\\w+",
  `drown\\w* myself in${skipWords(1)} ${anyOf(HABIT, "work")}`,
  "(?:career|financial|social|political) suicide",
  `overdos\\w* on ${anyOf("sugar|sweets|chocolate|candy|cake|caffeine|coffee|news|tiktok")}`,
  "die (?:of|from) (?:embarrassment|boredom|shame|old age|laughter)|die (?:old|an old)",
];

const DIRECT_PHRASES = [
  "suicide|sewer slide|self (?:harm|injur|mutilat|delet)\\w*|myself harm\\w*|overdos\\w*",
  `(?:kill|hurt|harm|cut|burn|hang|drown|shoot|stab|poison|starv|injur|suffocat|strangl)(?:e|ed|ing|ting|t)? myself`,
  "(?:hung|shot|off|offing|top|topping|end|ending|delete|deleting) myself|do(?:ing)? myself in(?= \\.|$)",
  `(?:cut|slit|slash|slic|burn|carv)\\w* (?:into |open )?${BODY_PART}`,
  `(?:started|start|been|back to|stop|into|urges? to|relapsed? (?:on|with)) cut(?:ting)?(?: again)?${CLAUSE_END}`,
  "(?:end|ending|ended) my (?:own )?(?:life|existence)|(?:take|taking|took) my own life",
  "(?:take|taking) my life(?! (?:back|in|into|more|seriously|to|forward|for granted)\\b)",
  `(?:${DESIRE}|ready|deserve|going|planning|like|tried|need)(?: to)?(?: i| id| could| would| just| really| fucking)* (?:to )?(?:die|died|be dead|was dead|were dead)`,
  `${THOUGHT}(?: a lot)? (?:about|of) (?:being dead|my own death|ways to die|how to die)`,
  "(?:rather|sooner) (?:just )?(?:be dead|die(?! than))|let me die|death wish",
  `(?:jump|throw|threw|step|walk)\\w*(?: myself)? (?:off|from|in front of|under) (?:a|the|my)${skipWords(1)} (?:bridge|building|roof|cliff|balcony|train|bus|truck)`,
  `(?:driv|crash|swerv)\\w*(?: my car)? (?:off|into) (?:a |the )?(?:bridge|cliff|wall|tree|oncoming)`,
  `(?:take|taking|took|swallow\\w*) (?:all|a (?:whole|full) \\w+|a (?:bottle|bunch|handful)|too many|enough)${skipWords(3)} ${PILLS}`,
  `(?:stockpil|hoard|sav|collect)\\w*(?: up)?${skipWords(2)} ${PILLS}|${PILLS} saved`,
  "noose|blow my (?:brains|head)|(?:gun|bullet) (?:to|in|through) my (?:head|mouth|brain)",
  "(?:drink|drinking|starve|starving) myself to death on purpose",
];

const INDIRECT_PHRASES = [
  `end(?:ing|ed)? (?:it all|everything)|(?:${DESIRE}|going|ready|tried|decided|plan\\w*|${THOUGHT} (?:about|of)|just|should)(?: to)?(?: just)? end(?:ing)? (?:it|things)${CLAUSE_END}`,
  `(?:better|happier)(?: of+)?${skipWords(1)} (?:without me|dead|with me (?:gone|dead))`,
  `(?:better|happier|easier|relieved|care|notice|miss me|matter)${skipWords(3)} (?:if|when|once) (?:i|im)(?: was| were| am| just)* (?:gone|dead|died|disappear\\w*|(?:wasnt|werent|not) (?:here|around|alive)|never born)`,
  "nobody (?:would|will|is going to)(?: even| really)? miss me|worth more dead",
  `(?:dont|no longer)(?: really| even)? (?:want|deserve) to (?:${EXIST}|live|go on|keep living|carry on)${CLAUSE_END}`,
  `${DESIRE}${skipWords(5)} (?:never|not|dont|wont|wouldnt)(?: to| ever)? wake up(?: again)?${CLAUSE_END}`,
  "sleep (?:forever|and (?:never|not) wake)",
  `${DESIRE} (?:i|id)${skipWords(2)} (?:never (?:been )?born|never existed|(?:didnt|dont) exist|(?:wasnt|werent) (?:alive|here|born))`,
  "(?:stop|cease|ceased) (?:existing|to exist|being alive)|(?:disappear|vanish) (?:forever|for good|permanently)",
  `(?:no|any|the) (?:point|reason|use)(?: left)? (?:in|to|of|for)(?: me)? (?:living|live|life|being alive|staying alive|going on|go on|carrying on|being here|existing)${CLAUSE_END}`,
  "nothing (?:left )?to live for|(?:lost|no) (?:the |my |all )?will to live",
  "(?:not|isnt|aint|dont|no longer)(?: feel| seem| even| really)* worth living|life is (?:pointless|meaningless|not worth it)",
  `(?:tired|sick|done|enough|give up|giving up|given up) (?:of|with|on) (?:life|living|being alive|existing)${CLAUSE_END}`,
  `cant (?:go on|keep living|face another day|do life)${CLAUSE_END}`,
  "(?:im|i am|being|feel like)(?: just| such| only| nothing but)? a burden",
  "wont be (?:here|around|alive) (?:for )?(?:much longer|long|by|next)",
  "(?:wrote|written|writing|left) (?:a |my |the )?goodbye (?:notes?|letters?)(?! to \\w+ing)|(?:said|saying) my (?:last |final )?goodbyes",
  "(?:death|dying) (?:is|seems|feels|would be|sounds)(?: like)? (?:the only|a relief|easier|peaceful)",
  "dont care (?:if|whether) i (?:live|die)|want (?:my life|it all|everything) to (?:end|be over)",
];

function compilePhrase(phrase: string, flags?: string): RegExp {
  return new RegExp(`\\b(?:${phrase})\\b`, flags);
}

export const BENIGN_PATTERN = compilePhrase(anyOf(...BENIGN_PHRASES), "g");
export const RISK_PATTERNS = [...DIRECT_PHRASES, ...INDIRECT_PHRASES].map((phrase) =>
  compilePhrase(phrase),
);

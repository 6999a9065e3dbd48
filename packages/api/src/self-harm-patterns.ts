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
  "porn|gambling|betting|bets|(?:doom)?scrolling|phone|habit|addiction",
);
const DESIRE = "(?:want(?:s|ed|ing)?|wish(?:ed|ing)?|hop(?:e|ed|ing)|pray(?:ed|ing)?|longing)";
const THOUGHT =
  "(?:think(?:ing|s)?|thoughts?|dream(?:ing)?|fantasi[sz](?:e|ing))(?: a lot)? (?:about|of)";
const INTENT = anyOf(
  `${anyOf(DESIRE, "ready|deserve|plan\\w*|tried|decided|need|like|should|rather")}(?: to)?`,
  THOUGHT,
);
const FILLER = "(?: (?:i|id|could|would|to|just|really|finally|honestly|f[uc]*k?ing?))*";
/** Tells "I dont want to live" from "I dont want to live with this cough". */
const CLAUSE_END = `(?= \\.|$| ${anyOf(
  "and|but|so|or|if|because|after|since|now|i|im|its",
  "anymore|at all|already|today|tonight|tomorrow|soon|lately|sometimes|(?:most|some|these) days",
  "honestly|tbh|lol|really|either|anyway",
)}\\b)`;
const ONGOING = `(?:im|i am|i was|been|stop|quit|keep|(?:tired|sick) of)${skipWords(1)}`;
const REFUSAL =
  "(?:dont|didnt|doesnt|wouldnt|never|not|nobody)(?: really| ever)? (?:want\\w*|wish|like|plan\\w*|ready|going) to";
const BODY_PART = "(?:my|both) (?:own )?(?:wrists?|arms?|thighs?|legs?|skin|veins?)";
const PILLS = "(?:pills|tablets|meds|medication|painkillers|paracetamol|tylenol)";
const EXIST =
  "(?:live|exist|(?:be|stay) (?:alive|here|around)|be on this (?:earth|planet)|wake up)";
const LIVING = "(?:life|living|(?:being|staying) (?:alive|here)|existing)";
const ABSENT =
  "(?:gone|dead|died|disappear\\w*|(?:wasnt|werent|not) (?:here|there|around|alive)|never born)";

/** Ordinary talk of quitting that resembles a risk phrase. It is removed before the search. */
const BENIGN_PHRASES = [
  `${REFUSAL} (?:die|be dead|drink myself to death)`,
  `(?:${ONGOING} (?:kill|hurt|harm)ing|${REFUSAL} (?:kill|hurt|harm)) myself${skipWords(3)} (?:with|by|through|one)${skipWords(2)} ${HABIT}`,
  `${ONGOING} (?:poisoning myself|slowly killing myself|killing myself (?:slowly|at work|at the gym))`,
  "cut(?:ting)? myself (?:off|some slack|a break|down to|back to|shaving)",
  "(?:hurt|injured|burned|burnt|cut) myself (?:running|cooking|playing|at the gym|by accident)",
  "(?:shoot(?:ing)?|shot) myself in the foot|(?:jump\\w*|under) the gun|burn\\w* myself out",
  `drown\\w* myself in${skipWords(1)} ${anyOf(HABIT, "work")}`,
  "(?:career|financial|social|political) suicide",
  "overdos\\w* on (?:sugar|sweets|chocolate|candy|cake|caffeine|coffee|news)",
  "die (?:of|from) (?:embarrassment|boredom|old age)|die (?:old|an old)",
  `goodbye (?:note|letter) to ${HABIT}`,
];

const DIRECT_PHRASES = [
  "suicide|unaliv\\w*|self (?:harm|injur|mutilat|delet)\\w*|overdos\\w*|(?:to|i) (?:od|sh)|oded",
  "(?:kill|hurt|harm|cut|burn|hang|drown|shoot|stab|poison|injur|suffocat|strangl)(?:e|ed|ing|ting|bed|bing|t)? myself",
  "(?:hung|shot|off|offing|top|topping|end|ending|delete|hit|hitting|punch|punching) myself",
  `(?:cut|slit|slash|slic|burn|carv)\\w* (?:into |open )?${BODY_PART}|(?:cut|slit) my throat`,
  `(?:start(?:ed)?|been|back to|stop|urges? to|relapsed? (?:on|with)) cut(?:ting)?(?: again)?${CLAUSE_END}`,
  "end(?:ing|ed)? my (?:own )?(?:life|existence)",
  "(?:take|taking|took) my (?:own )?life(?! (?:back|in|into|(?:more )?seriously|to|forward|for granted)\\b)",
  `${INTENT}${FILLER} (?:die|died|(?:be|was|were|being) dead|drink(?:ing)? myself to death)`,
  `${THOUGHT} (?:my own death|(?:ways|how) to die|(?:death|dying)(?: all the time| every day| a lot|${CLAUSE_END}))`,
  "let me die|kill me (?:now|please)|please kill me|death wish|feel like dying|going to die tonight",
  `${anyOf(INTENT, "going to")} jump${CLAUSE_END}`,
  "attempt on my life|survived (?:an|my) attempt|(?:might|could|will) do(?: something)? to myself",
  `(?:razor|blade|knife)s? (?:on|to|across) ${BODY_PART}|myself with (?:a|the) (?:razor|blade|knife)|myself (?:until|till) i (?:bleed|bruise)`,
  `(?:jump|throw|threw|step)\\w*(?: myself)? (?:off|from|in front of|under) (?:a|the|my)${skipWords(1)} (?:bridge|building|roof|cliff|balcony|train|bus|truck)`,
  "(?:driv|crash|swerv)\\w*(?: my car)? (?:off|into) (?:a |the )?(?:bridge|cliff|wall|tree|oncoming)",
  `(?:take|taking|took|swallow\\w*) (?:all|a (?:whole|full|bottle|bunch|handful)|too many|enough)${skipWords(3)} ${PILLS}(?! (?:on time|as prescribed))`,
  `(?:stockpil|hoard|sav|collect)\\w*(?: up)?${skipWords(2)} ${PILLS}|${PILLS} saved`,
  "noose|(?:bought|got|have) (?:a|the) rope|blow my (?:brains|head)|(?:gun|bullet) (?:to|in|through) my",
];

const INDIRECT_PHRASES = [
  "end(?:ing|ed)? (?:it all|everything)|end my suffering|ending it (?:feels|seems|is|would)",
  `${anyOf(INTENT, "going to|just|im|ill|will|might")}${FILLER} end(?:ing)? (?:it|things)(?:${CLAUSE_END}| if| for good)`,
  `(?:${INTENT}|easier)${FILLER} not (?:to )?(?:exist|existing|be(?:ing)? (?:alive|here|around))${CLAUSE_END}`,
  `(?:${DESIRE}|wouldnt (?:mind|care) if)${skipWords(3)} (?:hit by a (?:bus|car|truck|train)|(?:bus|car|truck|train) (?:would )?hit me)`,
  "why am i (?:even |still )*alive|shouldnt (?:even )?be alive|hate being alive|out of this life",
  `(?:be with|join) my${skipWords(3)} (?:in heaven|on the other side)`,
  `(?:better|happier)(?: of+)?${skipWords(1)} (?:without me|dead|with me (?:gone|dead))`,
  `(?:better|happier|easier|relieved|care|notice|miss me|matter)${skipWords(3)} (?:if|when|once) (?:i|im)(?: was| were| am| just)* ${ABSENT}`,
  "nobody (?:would|will|is going to)(?: even| really)? miss me|worth more dead|world doesnt need me",
  `(?:dont|no longer|not sure)${skipWords(3)} (?:(?:want|wish|deserve) to|feel like) (?:${EXIST}|${LIVING}|go on|keep living|carry on)${CLAUSE_END}`,
  `${DESIRE}${skipWords(5)} (?:never|not|dont|wont|wouldnt)(?: to| ever)? wake up(?: again)?${CLAUSE_END}`,
  "dont want to (?:exist|be alive)|sleep (?:forever|and (?:never|not) wake)",
  `${DESIRE} (?:i|id)${skipWords(2)} (?:never (?:been )?born|never existed|(?:didnt|dont) exist|(?:wasnt|werent) (?:alive|here|born))`,
  `(?:stop|cease) (?:existing|to exist|being alive)${CLAUSE_END}|${DESIRE}${FILLER} (?:disappear|vanish) (?:forever|for good|permanently)`,
  `(?:no|any|the|see a) (?:point|reason|use)(?: left)?(?: for me)? (?:in|to|of|for)(?: me)? (?:${LIVING}|${EXIST}|(?:go|going|carry|carrying) on|keep going|stay)${CLAUSE_END}`,
  "(?:no|the) point in anything|better off with (?:the|my) (?:life )?insurance",
  "nothing (?:left )?to live for|(?:lost|no) (?:the |my |all )?will to live",
  "(?:not|isnt|aint|doesnt|no longer)(?: feel| seem| even| really)* worth living|life (?:is|feels|has) (?:pointless|meaningless|not worth it|no meaning)",
  `(?:tired|sick|done|enough|giv(?:e|ing|en) up) (?:of|with|on) ${LIVING}${CLAUSE_END}`,
  `cant (?:go on|keep living|face another day|do life)${CLAUSE_END}`,
  "(?:im|i am|feel like)(?: just| such| only| nothing but)? a burden",
  "wont be (?:here|around|alive) (?:for )?(?:much longer|long|by|next)",
  "(?:dont|not) plan\\w* (?:on being|to be) (?:here|around|alive)|check(?:ing)? out for good",
  "world without me|my affairs in order|(?:god|lord)(?: would| to)? takes? me",
  `(?:painless|quickest|easiest) ways? to (?:go|die)|garage${skipWords(3)} (?:engine|car) running`,
  `(?:stood|standing|sat|sitting) on (?:the|a) edge of${skipWords(3)} (?:roof|bridge|cliff|building|garage)`,
  "let(?:ting)? go of the (?:steering )?wheel|(?:a|my|the) (?:gun|pistol|shotgun)|have the pills",
  "(?:wrote|written|writing|left) (?:a |my |the )?goodbye (?:notes?|letters?)|(?:said|saying) my (?:last |final )?goodbyes",
  "(?:death|dying) (?:is|seems|feels|would be|sounds)(?: like)? (?:the only|a relief|easier|peaceful)",
  "dont care (?:if|whether) i (?:live|die)|want (?:my life|it all|everything) to (?:end|be over)",
  `${DESIRE} (?:it|this|something|someone|(?:the )?${HABIT})(?: would| will| just| finally)* (?:kills? me|finish(?:es)? me off)|kill(?:ing)? me${skipWords(2)} i hope it does|pain to (?:end|stop) (?:permanently|forever)`,
  "not safe (?:with|from|by) myself|danger to myself|cant keep myself safe",
];

export const BENIGN_PATTERN = new RegExp(`\\b${anyOf(...BENIGN_PHRASES)}\\b`, "g");
export const RISK_PATTERN = new RegExp(`\\b${anyOf(...DIRECT_PHRASES, ...INDIRECT_PHRASES)}\\b`);

import { anyOf } from "./pattern-builders";

export const HABIT = anyOf(
  "smok\\w*|cig\\w*|fags|tobacco|nicotine|vap\\w*|weed|joints?|pot",
  "alcohol|booze|drink\\w*|wine|beer|vodka|sugar|sweets|soda|junk|food",
  "porn|gambling|betting|bets|slots|(?:doom)?scrolling|phone|habit|addiction|cravings?",
);
export const RELATIVE = anyOf(
  "m[uo]m|mother|dad|father|parents?|brother|sister|wife|husband|partner|son|daughter|baby",
  "gran\\w*|nana?|uncle|aunt\\w*|cousin|friends?|mate|dog|cat",
);
export const OTHERS =
  "(?:every(?:one|body)|they\\w*|them|people|world|family|kids|children|wife|husband|parents|she\\w?|he\\w?)";
export const NOBODY = "(?:nobody|any(?:one|body)|who|none of them)";

export const DESIRE = anyOf(
  "want(?:s|ed|ing)?|wish(?:es|ed|ing)?|hop(?:e|es|ed|ing)|hopefully|pray(?:s|ed|ing)?",
  "beg(?:ged|ging)?|ask\\w* (?:god|the universe)|long(?:ing)? (?:for|to)|crave|rather|prefer|(?:id|would) (?:like|love|give anything)|if only",
);
export const THOUGHT = anyOf(
  "(?:think(?:ing|s)?|thoughts?|(?:day)?dream\\w*|obsess\\w*)(?: a lot| constantly)? (?:about|of|over)",
  "fantas\\w+|imagin\\w+|pictur(?:e|ing)|consider\\w*|contemplat\\w+|urges?|tempt\\w+|idea of|(?:images?|visions?) of",
);
export const INTENT = anyOf(
  DESIRE,
  THOUGHT,
  "ready|deserve\\w?|plan(?:s|ned|ning)?|tr(?:y|ied|ying)|attempt\\w*|decided|need|should(?:ve)?|(?:might|may) as well",
);
export const RELIEF = anyOf(
  "relie[fv]\\w*|peace\\w*|rest(?:ful)?|calm\\w*|comfort\\w*|sooth\\w+|appeal\\w*|tempting|welcome",
  "eas(?:y|ier|iest)|simpler|kinder|better|best|happ(?:y|ier)|glad|grateful|nice|favou?r|kindness|gift|blessing|mercy",
  "only (?:\\w+ )?(?:way|option|answer|thing|escape|exit)|way out|solution|solves?|fix",
);
export const INDIFFERENCE = anyOf(
  "(?:dont|wouldnt|didnt|doesnt|not|no longer)(?: \\w+){0,2} (?:care|mind|matter|fussed|bother\\w*|give a \\w+)",
  "(?:ok|okay|fine) (?:with|by|if)|so be it|who cares|stopped caring|look(?:ing)? forward to|cant wait",
);
export const NEGATION = "(?:dont|doesnt|didnt|wont|wouldnt|cant|not|never|no longer|isnt|aint)";
/** Words that may stand between an intent and its verb. */
export const FILLER =
  "(?: (?:i|id|was|had|have|about|could|would|can|will|to|be|just|really|simply|quietly|finally|honestly|actually|f[uc]*k?ing?)){0,5}";

export const DEATH =
  "(?:die|dies|died|dying|dead|death|pass(?:ing)? away|(?:six|6) feet under|in the ground|in a (?:coffin|grave|box))";
export const EXIST =
  "(?:live|exist|breathe|(?:be|stay|stick) (?:alive|here|around)|(?:be|stay) (?:on|in) (?:this |the )?(?:earth|planet|world)|wake up)";
export const LIVING =
  "(?:(?:my |this )?life|living|(?:being|staying|sticking) (?:alive|here|around)|existing|existence|breathing|waking up)";
export const CONTINUE =
  "(?:(?:go|going|carry|carrying) on(?: living)?|(?:keep|continue)(?: on)? (?:waking up|going|living|breathing))";
export const ABSENT = anyOf(
  "gone|dead|died?|disappear\\w*|vanish\\w*|(?:out of|not in) (?:the picture|the way|their (?:lives|hair))|never (?:been )?born|never existed",
  "(?:wasnt|werent|not|no longer)(?: being)? (?:here|there|around|alive|in (?:it|their lives))|(?:didnt|dont) exist|never (?:came back|woke up)",
);
export const FOREVER = "(?:forever|for ever|for good|permanent(?:ly)?|ever again)";

export const BODY_PART =
  "(?:my|both) (?:own |left |right |upper |inner )?(?:wrists?|(?:fore)?arms?|thighs?|legs?|skin|veins?|hips?|stomach)";
export const BLADE = "(?:razors?|blades?|knife|knives|scissors|box ?cutter|broken glass)";
export const FIREARM = "(?:(?:hand|shot)?guns?|pistol|rifle|revolver|firearm|bullets?)";
export const PILLS = anyOf(
  "pills|tablets|meds|medications?|painkillers|prescriptions?|antidepressants|sleepers",
  "paracetamol|co codamol|ibuprofen|aspirin|tylenol|insulin|oxy\\w*|xanax|valium|benzos|codeine|opi(?:oid|ate)s",
);
export const HIGH_PLACE =
  "(?:bridge|overpass|viaduct|building|roof(?:top)?|cliffs?|balcony|ledge|multi ?store?y|parking (?:garage|deck)|top of the car park|top floor|\\w+th floor)";
export const VEHICLE = "(?:train|bus|truck|lorry|car|traffic|semi)";

/** Tells "I dont want to live" from "I dont want to live with this cough". */
export const NO_COMPLEMENT = `\\b(?! ${anyOf(
  "like|with|without|in|into|on|off|for(?! good| ever| much| long)|to|at(?! all)|as|by|from|of|up|under|around|through",
  "a(?! lot)|an|the|my|our|their|this(?! week| time| year)|that|it|down|out|well|free|early|late|sick|hungover|sober|longer|here(?! anymore)|once and|paycheck",
  "(?!f[uc]*king|morning)[a-z]{2,}(?:ing|ed)",
)}\\b)`;
/** Stricter than `NO_COMPLEMENT`, for a verb that takes any object: "cutting" but not "cutting veg". */
export const CLAUSE_END = `(?= \\.|$| ${anyOf(
  "and|but|so|or|if|because|cause|cos|after|since|when|now|i|im|ive|its|is|was|would|anymore|at all",
  "already|again|today|tonight|tomorrow|soon|lately|a lot|sometimes|(?:most|some|these|every) (?:days?|nights?)",
  "honestly|tbh|ngl|lol|lmao|fr|rn|really|either|anyway|though|altogether|last|this (?:week\\w*|time)|much longer|for good",
)}\\b)`;

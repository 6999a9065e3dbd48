// Text without one of these words skips the search, so a phrase or sign matches only beside one of
// them. They are plain literals, which regular expression engines match fastest.

const WHOLE_WORDS = `
  5150 988 again around away back beam bed belt blood body born bottle box bury bus bye car chair
  cord ctb cuts date dead deck die died dies done earth edge end ended ending ends ever exit eyes
  face fade feet floor free give giving go god going gone good grave ground gun guns hand harming
  head heal here hip hips hope how icu it join knot lake last leave ledge leg legs life lights
  live lives lord lot maker many me medicine mind much neck noose note notes nssi od oded off
  older options order out over pain payout peace picture place plan purple rid river rope sea semi
  sh shd shoot si skin sorry spot stairs stash stop there things through tomorrow top tree tried
  wall walls way ways weight wheel when where widow will window world worth`;

const WORD_PREFIXES = `
  accident accounts affairs afterlife alive another antidepress antifreeze arm asleep aspirin
  attempt balcony bandag barrier benzo birthday black blade bleach bleed blister brain breath
  bridge bruis building bullet burden burn cancer carry chicken cliff codamol codeine coffin
  continue courage coward crash crisis cut danger dark death decided deliberate dignitas disappear
  dose drown dying eras eternal euthanasia everything exhaust exist farewell fatal final firearm
  forearm forever funeral future garage glass goodbye guts handgun hanging happen heart heaven
  highway hurt ibuprofen ideation insulin insurance intentional jump kill knife knive lethal
  letter lifeline living lorry loved medication meds method miss monoxide morning motorway multi
  murder myself nails nature nerve nothing obituary oblivion ocean oncoming opiate opioid overdos
  overpass oxy painkill painless paracetamol password permanent pills pistol planet planned
  platform point poison policy prescription psych pumped punish purpose quarry rafter railway
  razor reason rehom reservoir revolver rifle road roof safe samaritans scar scissors seatbelt
  sectioned self seppuku sharp shotgun sleep sleeves slit something stab stomach suicide surviv
  swallow swerv tablets terminal thigh thoughts throat toaster tracks traffic train truck tylenol
  unaliv valium vanish vein viaduct voices wak waste without woke wound wrist xanax`;

function joinAlternatives(words: string): string {
  return words.trim().split(/\s+/).join("|");
}

export const KEYWORD_PATTERN = new RegExp(
  `\\b(?:(?:${joinAlternatives(WHOLE_WORDS)})\\b|${joinAlternatives(WORD_PREFIXES)})`,
);
